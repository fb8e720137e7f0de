import { lightFormat } from 'date-fns/lightFormat';

import { toCalendarDay } from '../../../src/common/calendarDay';
import { formatDay, formatTime } from '../../../src/common/dateFormat';
import { useLocale } from '../../hooks/useLocale';

/** Formats an ISO timestamp in the device's time zone, as the `date` and `time` of a sentence. */
export function useTimestampFormatter(): (timestamp: string) => { date: string; time: string } {
  const locale = useLocale();
  return (timestamp) => {
    const instant = new Date(timestamp);
    return {
      date: formatDay(toCalendarDay(instant), 'dayMonthYear', locale),
      time: formatTime(lightFormat(instant, 'HH:mm'), locale),
    };
  };
}
