import type { CalendarDay } from '../../../src/common/calendarDay';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSelectedDay } from './useSelectedDay';

/** Returns the + action: the free limit check, then the form for `date` or the selected day. */
export function useCreateTransaction(date?: CalendarDay): () => void {
  const { openDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const [selectedDay] = useSelectedDay();
  const [createTransaction] = useSessionAction(
    async () =>
      (await ensureItemAllowed()) && openDetail('TransactionForm', { date: date ?? selectedDay }),
  );
  return createTransaction;
}
