import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';

export function useCreateIntimacyEntry(): () => void {
  const { openDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const [createEntry] = useSessionAction(
    async () => (await ensureItemAllowed()) && openDetail('IntimacyForm'),
  );
  return createEntry;
}
