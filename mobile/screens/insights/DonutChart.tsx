import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sumAmounts } from '../../../src/insights/insights';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import type { ColorName } from '../../theme/tokens';

const SIZE = 140;
const STROKE_WIDTH = 16;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;
const MIN_ARC_LENGTH = 1;

const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface DonutChartProps extends PropsWithChildren {
  slices: { amountMinor: number; color: ColorName }[];
}

/** Slices run clockwise from the top, around `children`. Its legend is the text equivalent. */
export function DonutChart({ slices, children }: DonutChartProps) {
  const palette = usePalette();
  const totalMinor = sumAmounts(slices);
  const gapLength = slices.length > 1 ? GAP_LENGTH : 0;
  const getArcLength = (amountMinor: number) =>
    Math.max(MIN_ARC_LENGTH, (amountMinor / totalMinor) * CIRCUMFERENCE - gapLength);
  const getStartAngle = (index: number) =>
    (sumAmounts(slices.slice(0, index)) / totalMinor) * 360 - 90;

  return (
    <View>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={palette.border} />
        {slices.map(({ amountMinor, color }, index) => (
          <Circle
            key={index}
            {...RING}
            stroke={palette[color]}
            strokeDasharray={[getArcLength(amountMinor), CIRCUMFERENCE]}
            transform={`rotate(${getStartAngle(index)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.center]}>{children}</View>
    </View>
  );
}
