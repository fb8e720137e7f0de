import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLabelType, type LabelGroup, listSelectableLabels } from '../../../src/spending/labels';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { LabelledField } from '../../components/form/FieldFrame';
import { layout } from '../../theme/layout';
import { LABEL_ICONS } from './labelIcons';
import { useLabels } from './useLabels';

interface LabelPickerProps {
  group: LabelGroup;
  selectedId: string;
  errorMessage: string | undefined;
  onSelect: (labelId: string) => void;
}

export function LabelPicker({ group, selectedId, errorMessage, onSelect }: LabelPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { labels, getLabelName } = useLabels();
  const labelType = getLabelType(group);
  const title = t(`spendingLabel.${labelType}.title`);
  return (
    <LabelledField label={title} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={title} style={layout.wrap}>
        {listSelectableLabels(labels, group, selectedId).map((label) => (
          <Chip
            key={label.id}
            role="radio"
            label={getLabelName(label)}
            icon={LABEL_ICONS[label.icon]}
            color={label.color}
            isSelected={label.id === selectedId}
            onPress={() => onSelect(label.id)}
          />
        ))}
        <Button
          variant="text"
          label={t(`spendingLabel.${labelType}.manage`)}
          onPress={() => navigation.navigate('LabelList', { group })}
        />
      </View>
    </LabelledField>
  );
}
