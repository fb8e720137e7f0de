import type { CalendarDay } from '../../../src/common/calendarDay';
import { useToday } from '../../hooks/useToday';
import { createViewStateHook } from '../../hooks/viewState';

interface DaySelection {
  day: CalendarDay;
  selectedOn: CalendarDay;
}

const useDaySelection = createViewStateHook<DaySelection | null>('spending.daySelection', null);

/** A selection survives a lock but expires at midnight, so new entries never get a stale date. */
export function useSelectedDay(): [CalendarDay, (day: CalendarDay) => void] {
  const today = useToday();
  const [selection, setSelection] = useDaySelection();
  return [
    selection?.selectedOn === today ? selection.day : today,
    (day) => setSelection({ day, selectedOn: today }),
  ];
}
