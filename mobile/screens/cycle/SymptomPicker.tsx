import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SYMPTOMS } from '../../../src/records/cycleDay';
import { Chip } from '../../components/Chip';
import { layout } from '../../theme/layout';

interface SymptomPickerProps {
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
}

export function SymptomPicker({ selectedIndexes, onChange }: SymptomPickerProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      {SYMPTOMS.map((symptom, index) => {
        const isSelected = selectedIndexes.includes(index);
        const otherIndexes = selectedIndexes.filter((selectedIndex) => selectedIndex !== index);
        return (
          <Chip
            key={symptom}
            role="checkbox"
            color="purple"
            label={t(`cycle.symptoms.${symptom}`)}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIndexes : [...otherIndexes, index])}
          />
        );
      })}
    </View>
  );
}
