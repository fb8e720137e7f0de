import { useTranslation } from 'react-i18next';

import { joinPhrases } from '../../src/common/phrases';
import type { CycleDaySummary } from '../../src/cycle/cycleDays';
import {
  type DayConflict,
  moveToRecycleBin,
  restoreFromRecycleBin,
} from '../../src/recycleBin/recycleBin';
import { usePrompts } from '../state/prompts';
import { useSession } from '../state/services';
import { useToasts } from '../state/toasts';
import { useCycleDayDescriber } from './useCycleDayDescriber';
import { useDateFormatter } from './useDateFormatter';
import { useFreeLimit } from './useFreeLimit';
import { useSessionAction } from './useSessionAction';

/** Asks which of two entries of one cycle day to keep. Resolves to true for the deleted one. */
function useDayConflictPrompt(): (conflict: DayConflict) => Promise<boolean> {
  const { t } = useTranslation();
  const { promptDecision } = usePrompts();
  const formatDay = useDateFormatter();
  const describeCycleDay = useCycleDayDescriber();

  function describeEntry(entry: CycleDaySummary): string {
    const { title, subtitle } = describeCycleDay(entry);
    return joinPhrases([title, subtitle]);
  }

  return async ({ deletedEntry, existingEntry }) => {
    const decision = await promptDecision({
      title: t('recycleBin.conflict.title'),
      message: [
        t('recycleBin.conflict.message', { date: formatDay(existingEntry.date, 'dayMonthYear') }),
        t('recycleBin.conflict.existing', { description: describeEntry(existingEntry) }),
        t('recycleBin.conflict.deleted', { description: describeEntry(deletedEntry) }),
      ].join('\n\n'),
      actions: [{ value: 'replace', label: t('recycleBin.conflict.keepDeleted') }],
      cancelLabel: t('recycleBin.conflict.keepExisting'),
    });
    return decision === 'replace';
  };
}

/** The one delete action and the one restore action, Undo included, for every record type. */
export function useRecycleBinActions() {
  const { t } = useTranslation();
  const { records } = useSession();
  const { showToast } = useToasts();
  const { retryAfterPurchase } = useFreeLimit();
  const promptDayConflict = useDayConflictPrompt();

  function reportUnreadableRecord(status: string) {
    if (status === 'damaged' || status === 'missing')
      showToast({ message: t(`errors.${status}Title`), tone: 'error' });
  }

  const [restoreRecord] = useSessionAction(async (recordId: string, onRestored?: () => void) => {
    let result = await retryAfterPurchase(() => restoreFromRecycleBin(records, recordId));
    if (result.status === 'dayConflict' && (await promptDayConflict(result)))
      result = await restoreFromRecycleBin(records, recordId, { replacesExistingEntry: true });
    if (result.status !== 'saved') return reportUnreadableRecord(result.status);
    onRestored?.();
  });

  const [deleteRecord] = useSessionAction(async (recordId: string, onDeleted?: () => void) => {
    const { status } = await moveToRecycleBin(records, recordId);
    if (status !== 'saved') return reportUnreadableRecord(status);
    onDeleted?.();
    showToast({
      message: t('deletion.moved'),
      action: { label: t('common.undo'), onPress: () => restoreRecord(recordId) },
    });
  });

  return { deleteRecord, restoreRecord };
}
