import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { layout } from '../theme/layout';
import { logoColors } from '../theme/tokens';
import { Glow } from './Glow';

export function Logo({ size, hasGlow }: { size: number; hasGlow?: boolean }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={layout.center}>
      {hasGlow && <Glow opacity={0.24} style={{ width: size * 2.4, height: size * 2.4 }} />}
      <View>
        <Svg width={size} height={size} viewBox="0 0 96 96">
          <Defs>
            <LinearGradient
              id={gradientId}
              x1={16}
              y1={8}
              x2={76}
              y2={88}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={logoColors.coverStart} />
              <Stop offset={1} stopColor={logoColors.coverEnd} />
            </LinearGradient>
          </Defs>
          <Rect x={14} y={8} width={62} height={80} rx={13} fill={`url(#${gradientId})`} />
          <Path
            d="M27 8h2v80h-2a13 13 0 0 1-13-13V21A13 13 0 0 1 27 8Z"
            fill={logoColors.spine}
            fillOpacity={0.38}
          />
          <Path
            d="M59 35h19a6 6 0 0 1 6 6v14a6 6 0 0 1-6 6H59a13 13 0 0 1 0-26Z"
            fill={logoColors.latch}
            stroke={logoColors.keyhole}
            strokeWidth={2.5}
          />
          <Circle cx={61} cy={45.5} r={4} fill={logoColors.keyhole} />
          <Path d="M59.2 47h3.6l1.2 7.5h-6Z" fill={logoColors.keyhole} />
        </Svg>
      </View>
    </View>
  );
}
