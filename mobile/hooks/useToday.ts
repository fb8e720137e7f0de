import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState } from 'react';

import { type CalendarDay, toCalendarDay } from '../../src/common/calendarDay';
import { useAdapters } from '../state/services';

/** Returns the local day, and re-renders at midnight. */
export function useToday(): CalendarDay {
  const { clock } = useAdapters();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(
    () =>
      clock.startTimer(() => setTimeMs(clock.getTimeMs()), endOfDay(timeMs).getTime() + 1 - timeMs),
    [clock, timeMs],
  );
  return toCalendarDay(timeMs);
}
