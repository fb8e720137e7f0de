import { useCallback } from 'react';

import type { CalendarDay } from '../../src/common/calendarDay';
import { type DateStyle, formatDay } from '../../src/common/dateFormat';
import { useLocale } from './useLocale';

export function useDateFormatter(): (day: CalendarDay, style: DateStyle) => string {
  const locale = useLocale();
  return useCallback((day, style) => formatDay(day, style, locale), [locale]);
}
