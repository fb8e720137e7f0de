import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { layout } from '../theme/layout';
import { usePalette } from '../theme/theme';
import { type ColorName, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Glow } from './Glow';
import { Icon } from './Icon';

const TEXT_LINE_WIDTHS = [72, 62, 30];

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

function Illustration({ icon, color = 'primary' }: Pick<EmptyStateProps, 'icon' | 'color'>) {
  const palette = usePalette();
  return (
    <View aria-hidden style={layout.center}>
      <Glow opacity={0.2} style={styles.glow} />
      <View>
        <Svg width={160} height={160}>
          <Rect
            x={20}
            y={20}
            width={96}
            height={128}
            rx={16}
            fill={palette.surface}
            stroke={palette.border}
            transform="rotate(-8 68 84)"
          />
          <G transform="rotate(4 84 78)">
            <Rect
              x={32}
              y={9}
              width={106}
              height={138}
              rx={18}
              fill={palette.surfaceRaised}
              stroke={palette.border}
            />
            <Rect x={49} y={34} width={40} height={6} rx={3} fill={palette[color]} />
            {TEXT_LINE_WIDTHS.map((width, index) => (
              <Rect
                key={width}
                x={49}
                y={52 + index * 18}
                width={width}
                height={6}
                rx={3}
                fill={palette.textSecondary}
                fillOpacity={0.35}
              />
            ))}
          </G>
        </Svg>
        <View style={[layout.center, styles.badge, { backgroundColor: palette[color] }]}>
          <Icon icon={icon} color="onPrimary" size={24} />
        </View>
      </View>
    </View>
  );
}

/** A drawing, a sentence and a button: for empty lists, and for errors that fill the screen. */
export function EmptyState({ icon, color, title, message, action }: EmptyStateProps) {
  return (
    <View style={[layout.center, styles.container]}>
      <Illustration icon={icon} color={color} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={[layout.center, styles.container]}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  glow: { width: 280, height: 280 },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: 4,
    width: 50,
    height: 50,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 310, marginBottom: spacing.sm },
});
