import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldFrame } from '../form/FieldFrame';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { type DatePickerOptions, DatePickerSheet } from './DatePickerSheet';

interface DateFieldProps extends Omit<DatePickerOptions, 'title'> {
  label: string;
  errorMessage?: string;
}

export function DateField({ label, errorMessage, ...pickerOptions }: DateFieldProps) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value } = pickerOptions;
  const valueText = value ? formatDay(value, 'dayMonthYear') : t('calendar.chooseDate');
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[layout.row, styles.button]}
      >
        <AppText color={value ? 'text' : 'textSecondary'} style={layout.fill}>
          {valueText}
        </AppText>
        <Icon icon={CalendarDays} size={20} />
      </Touchable>
      {isPickerOpen && (
        <DatePickerSheet {...pickerOptions} title={label} onClose={() => setIsPickerOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: sizes.control, paddingStart: spacing.lg, paddingEnd: spacing.md },
});
