import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExpiryStatus } from '../../../src/vault/expiry';
import { AppText } from '../../components/AppText';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, palettes, radii, spacing } from '../../theme/tokens';

const APPEARANCES = {
  expiresSoon: { Glyph: Bell, colorName: 'warning' },
  expired: { Glyph: CircleAlert, colorName: 'danger' },
} as const;

interface ExpiryBadgeProps {
  status: ExpiryStatus;
  /** A card is dark in both themes, so a badge on it uses the dark palette. */
  isOnCard?: boolean;
}

export function ExpiryBadge({ status, isOnCard }: ExpiryBadgeProps) {
  const { t } = useTranslation();
  const themePalette = usePalette();
  if (status === 'valid') return null;
  const { Glyph, colorName } = APPEARANCES[status];
  const palette = isOnCard ? palettes.dark : themePalette;
  const color = palette[colorName];
  const backgroundColor = isOnCard ? applyOpacity(palette.background, 0.75) : applyOpacity(color);
  return (
    <View style={[layout.row, styles.badge, { backgroundColor }]}>
      <Glyph color={color} size={13} />
      <AppText variant="caption" style={[layout.shrink, { color }]}>
        {t(`vault.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: 5,
    maxWidth: 150,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
