import { useTranslation } from 'react-i18next';

import { moveToRecycleBin, restoreFromRecycleBin } from '../../src/recycleBin/recycleBin';
import { useSession } from '../state/services';
import { useToasts } from '../state/toasts';
import { useFreeLimit } from './useFreeLimit';
import { useSessionAction } from './useSessionAction';

/** The one delete action for every record type: it moves to the recycle bin and offers Undo. */
export function useRecycleBinActions() {
  const { t } = useTranslation();
  const { records } = useSession();
  const { showToast } = useToasts();
  const { retryAfterPurchase } = useFreeLimit();

  const [restoreRecord] = useSessionAction(async (recordId: string) => {
    const { status } = await retryAfterPurchase(() => restoreFromRecycleBin(records, recordId));
    if (status === 'damaged') showToast({ message: t('errors.damagedTitle'), tone: 'error' });
  });

  const [deleteRecord] = useSessionAction(async (recordId: string, onDeleted?: () => void) => {
    const { status } = await moveToRecycleBin(records, recordId);
    if (status !== 'saved') return showToast({ message: t('errors.damagedTitle'), tone: 'error' });
    onDeleted?.();
    showToast({
      message: t('deletion.moved'),
      action: { label: t('common.undo'), onPress: () => restoreRecord(recordId) },
    });
  });

  return { deleteRecord, restoreRecord };
}
