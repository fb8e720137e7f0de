import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { labelSchema } from '../../../src/records/transaction';
import type { Label } from '../../../src/spending/labels';
import { LabelledField } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, radii, sizes, spacing } from '../../theme/tokens';
import { LABEL_ICONS } from './labelIcons';

interface ColorPickerProps extends Pick<Label, 'color'> {
  onSelect: (color: Label['color']) => void;
}

interface IconPickerProps extends Pick<Label, 'icon' | 'color'> {
  onSelect: (icon: Label['icon']) => void;
}

function OptionGrid({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <LabelledField label={title}>
      <View role="radiogroup" aria-label={title} style={[layout.wrap, styles.grid]}>
        {children}
      </View>
    </LabelledField>
  );
}

export function ColorPicker({ color, onSelect }: ColorPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <OptionGrid title={t('spendingLabel.color')}>
      {labelSchema.shape.color.options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={t(`spendingLabel.colors.${option}`)}
          aria-checked={option === color}
          onPress={() => onSelect(option)}
          style={[layout.center, styles.swatch, { backgroundColor: palette[option] }]}
        >
          {option === color && <Icon icon={Check} color="onPrimary" />}
        </Touchable>
      ))}
    </OptionGrid>
  );
}

export function IconPicker({ icon, color, onSelect }: IconPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const selectedStyle = {
    backgroundColor: applyOpacity(palette[color]),
    borderColor: palette[color],
    borderWidth: 2,
  };
  const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <OptionGrid title={t('spendingLabel.icon')}>
      {labelSchema.shape.icon.options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={t(`spendingLabel.icons.${option}`)}
          aria-checked={option === icon}
          onPress={() => onSelect(option)}
          style={[layout.center, styles.tile, option === icon ? selectedStyle : unselectedStyle]}
        >
          <Icon icon={LABEL_ICONS[option]} color={option === icon ? color : 'textSecondary'} />
        </Touchable>
      ))}
    </OptionGrid>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.sm },
  swatch: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  tile: { width: 51, height: 51, borderWidth: 1, borderRadius: radii.field },
});
