// Run by timeZones.test.ts in a child process, because Jest cannot change its own time zone.
import { toCalendarDay } from '../../common/calendarDay';
import { formatDay } from '../../common/dateFormat';
import { getCycleOverview } from '../cycleOverview';

const [instant, ...periodDates] = process.argv.slice(2);
const today = toCalendarDay(new Date(instant));

process.stdout.write(
  JSON.stringify({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    today,
    labels: periodDates.map((date) => formatDay(date, 'dayMonthYear', 'en-GB')),
    ...getCycleOverview(periodDates, today),
  }),
);
