import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** For a countdown: the ring keeps draining from `fraction`, a full turn in this time. */
  drainDurationMs?: number;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

function useDrainingFraction(fraction: number, drainDurationMs: number | undefined) {
  const isMotionReduced = useReducedMotion();
  const drawnFraction = useSharedValue(fraction);
  useEffect(() => {
    drawnFraction.set(fraction);
    if (drainDurationMs && !isMotionReduced)
      drawnFraction.set(
        withTiming(0, { duration: fraction * drainDurationMs, easing: Easing.linear }),
      );
  }, [drawnFraction, fraction, drainDurationMs, isMotionReduced]);
  return drawnFraction;
}

export function ProgressRing({
  fraction,
  drainDurationMs,
  size,
  strokeWidth = 3,
  color = 'primary',
  children,
}: ProgressRingProps) {
  const palette = usePalette();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const drawnFraction = useDrainingFraction(Math.min(fraction, 1), drainDurationMs);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.border} />
          <AnimatedCircle
            {...circle}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
