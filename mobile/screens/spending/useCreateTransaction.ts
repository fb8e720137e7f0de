import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSelectedDay } from './useSelectedDay';

/** Returns the + action: the free limit check, then the form for the selected day. */
export function useCreateTransaction(): () => void {
  const { openDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const [date] = useSelectedDay();
  const [createTransaction] = useSessionAction(
    async () => (await ensureItemAllowed()) && openDetail('TransactionForm', { date }),
  );
  return createTransaction;
}
