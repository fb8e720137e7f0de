import Plus from 'lucide-react-native/icons/plus';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { layout, useIsSmallPhone } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { BottomBar } from './BottomBar';
import { TabList } from './TabList';

export const TAB_BAR_HEIGHT = 68;

export interface CreateAction {
  label: string;
  onPress: () => void;
}

/** Fades out the content that scrolls under the bar. */
function Scrim() {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function TabBar({ createAction }: { createAction: CreateAction }) {
  const palette = usePalette();
  const isSmallPhone = useIsSmallPhone();
  return (
    <View style={styles.overlay}>
      <Scrim />
      <BottomBar style={[styles.bar, isSmallPhone && styles.smallPhoneBar]}>
        <View
          style={[styles.tabs, { backgroundColor: palette.surface, borderColor: palette.border }]}
        >
          <TabList />
        </View>
        <Touchable
          aria-label={createAction.label}
          onPress={createAction.onPress}
          style={[
            layout.center,
            styles.createButton,
            {
              backgroundColor: palette.primary,
              boxShadow: `0 6px 22px ${applyOpacity(palette.primary, 0.35)}`,
            },
          ]}
        >
          <Icon icon={Plus} color="onPrimary" size={28} />
        </Touchable>
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.xl,
    pointerEvents: 'box-none',
  },
  scrim: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.formColumn,
    paddingHorizontal: spacing.lg,
  },
  smallPhoneBar: { paddingHorizontal: spacing.sm },
  tabs: { flex: 1, padding: 6, borderWidth: 1, borderRadius: 24 },
  createButton: { width: 60, borderRadius: 24 },
});
