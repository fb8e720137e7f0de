import { type PropsWithChildren, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';

/** An absolutely positioned radial fade of the primary colour. */
export function Glow({ opacity, style }: { opacity: number; style: StyleProp<ViewStyle> }) {
  const { primary } = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={primary} stopOpacity={opacity} />
            <Stop offset={1} stopColor={primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The base colour of every screen, with its one glow. */
export function ScreenBackground({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  return (
    <View style={[layout.fill, { backgroundColor: usePalette().background }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <Glow opacity={0.16} style={styles.cornerGlow} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  cornerGlow: { top: -260, start: -330, width: 800, height: 480 },
});
