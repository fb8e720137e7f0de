import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalendarDay, getMonthOfDay } from '../../../src/common/calendarDay';
import { localizeDigits } from '../../../src/common/numberFormat';
import { normalizeDigits } from '../../../src/common/text';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Sheet } from '../sheet/Sheet';
import { DayCircle } from './DayCircle';
import { type CalendarCell, MonthCalendar } from './MonthCalendar';

const YEAR_PATTERN = /^[12]\d{3}$/;

export interface DatePickerOptions {
  title: string;
  value: CalendarDay | null;
  minDay?: CalendarDay;
  maxDay?: CalendarDay;
  onSelect: (day: CalendarDay) => void;
  /** Adds a button that removes the date. */
  onClear?: () => void;
}

export function DatePickerSheet({
  title,
  value,
  minDay,
  maxDay,
  onSelect,
  onClear,
  onClose,
}: DatePickerOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [month, setMonth] = useState(getMonthOfDay(value ?? today));
  /** The year as typed, or null when it is that of `month`. */
  const [yearText, setYearText] = useState<string | null>(null);

  function changeYear(text: string) {
    const year = normalizeDigits(text).trim();
    setYearText(text);
    if (YEAR_PATTERN.test(year)) setMonth(year + month.slice(4));
  }

  function getCell(day: CalendarDay): CalendarCell {
    const unselectedVariant = day === today ? 'outlined' : 'plain';
    return {
      content: <DayCircle day={day} variant={day === value ? 'filled' : unselectedVariant} />,
      description: day === value ? t('spending.selectedDay') : undefined,
      isDisabled: day < (minDay ?? day) || day > (maxDay ?? day),
    };
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label={t('calendar.year')}
        keyboardType="number-pad"
        maxLength={4}
        selectTextOnFocus
        value={yearText ?? localizeDigits(month.slice(0, 4), locale)}
        onChangeText={changeYear}
        onBlur={() => setYearText(null)}
      />
      <MonthCalendar
        month={month}
        getCell={getCell}
        onChangeMonth={(nextMonth) => {
          setMonth(nextMonth);
          setYearText(null);
        }}
        onPressDay={(day) => {
          onClose();
          onSelect(day);
        }}
      />
      {onClear && value !== null && (
        <Button
          variant="text"
          label={t('calendar.clearDate')}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}
