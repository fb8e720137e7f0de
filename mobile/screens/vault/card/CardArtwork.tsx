import { type PropsWithChildren, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { cardColors } from '../../../theme/tokens';

/** ISO/IEC 7810 ID-1: the size of bank cards and of most identity cards, in millimetres. */
const CARD_WIDTH = 85.6;
const CARD_HEIGHT = 54;

export const CARD_ASPECT_RATIO = CARD_WIDTH / CARD_HEIGHT;

/** Fills its parent with a diagonal gradient. `children` are SVG shapes in a card's millimetres. */
export function GradientFill({
  colors,
  children,
}: PropsWithChildren<{ colors: { start: string; end: string } }>) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.start} />
            <Stop offset="1" stopColor={colors.end} />
          </LinearGradient>
        </Defs>
        <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill={`url(#${gradientId})`} />
        {children}
      </Svg>
    </View>
  );
}

export function CardBackground({ colorIndex }: { colorIndex: number }) {
  return (
    <GradientFill colors={cardColors.gradients[colorIndex] ?? cardColors.gradients[0]}>
      <Circle cx={88} cy={-4} r={62} fill={cardColors.text} fillOpacity={0.05} />
      <Circle cx={88} cy={-4} r={42} fill={cardColors.text} fillOpacity={0.07} />
    </GradientFill>
  );
}

export function CardChip() {
  return (
    <View style={styles.chip}>
      <GradientFill colors={cardColors.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { width: 42, height: 31, borderRadius: 7, overflow: 'hidden' },
});
