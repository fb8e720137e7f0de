import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '../theme/theme';
import { applyOpacity, radii } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const palette = usePalette();
  // A growing spacer moves the thumb correctly in both text directions.
  const spacerStyle = useAnimatedStyle(() => ({
    width: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }),
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? palette.primary : applyOpacity(palette.textSecondary, 0.4) },
      ]}
    >
      <Animated.View style={spacerStyle} />
      <View style={[styles.thumb, { backgroundColor: palette.thumb }]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', width: 48, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
