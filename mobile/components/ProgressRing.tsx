import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth = 3,
  color = 'primary',
  children,
}: ProgressRingProps) {
  const palette = usePalette();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.border} />
          <Circle
            {...circle}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
