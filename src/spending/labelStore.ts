import type { RecordStore } from '../storage/recordStore';
import type { RecordTransaction } from '../storage/recordTransaction';
import type { SummaryLists } from '../storage/summaryIndex';
import { DEFAULT_LABELS } from './defaultLabels';
import {
  getLabelGroup,
  type Label,
  type LabelGroup,
  listLabels,
  listSelectableLabels,
} from './labels';

export type LabelFields = Pick<Label, 'name' | 'nameKey' | 'icon' | 'color'> & {
  group: LabelGroup;
};

/** Stored labels replace the defaults as a whole, so the first write must include all of them. */
function putDefaultLabels(transaction: RecordTransaction, labels: readonly Label[]): void {
  if (labels === DEFAULT_LABELS) labels.forEach((label) => transaction.putRecord(label));
}

/** Creates or changes a label, and removes the draft `draftKey` in the same transaction. */
export function saveLabel(
  records: RecordStore,
  labelId: string,
  { group, ...fields }: LabelFields,
  draftKey?: string,
) {
  return records.runTransaction(async (transaction) => {
    const labels = listLabels(await transaction.loadAllSummaries());
    const previous = labels.find(({ id }) => id === labelId);
    putDefaultLabels(transaction, labels);
    transaction.putRecord({
      ...(group === 'account' ? { type: 'account' } : { type: 'category', direction: group }),
      ...fields,
      id: labelId,
      archived: previous?.archived ?? false,
      createdAt: previous?.createdAt ?? transaction.timestamp,
      updatedAt: transaction.timestamp,
      deletedAt: null,
    });
    if (draftKey) transaction.deleteDraft(draftKey);
    return { status: 'saved' };
  });
}

/** A transaction in the recycle bin counts, because it can be restored. */
function isLabelInUse(lists: SummaryLists, labelId: string): boolean {
  return [...lists.transaction, ...lists.deleted].some(
    (summary) =>
      summary.type === 'transaction' &&
      (summary.categoryId === labelId || summary.accountId === labelId),
  );
}

/**
 * Returns what removing `label` does. One that is in use is archived, so that no total changes,
 * and the last of its group is kept, because a transaction needs one.
 */
export function getRemovalStatus(lists: SummaryLists, label: Label) {
  const selectableLabels = listSelectableLabels(listLabels(lists), getLabelGroup(label));
  if (selectableLabels.every(({ id }) => id === label.id)) return 'lastOfGroup';
  return isLabelInUse(lists, label.id) ? 'archived' : 'deleted';
}

/** Archives or permanently deletes `label`, and removes its draft in the same transaction. */
export function removeLabel(records: RecordStore, label: Label) {
  return records.runTransaction(async (transaction) => {
    const lists = await transaction.loadAllSummaries();
    const status = getRemovalStatus(lists, label);
    if (status === 'lastOfGroup') return { status };
    putDefaultLabels(transaction, listLabels(lists));
    if (status === 'deleted') transaction.deleteRecord(label.id);
    else transaction.putRecord({ ...label, archived: true, updatedAt: transaction.timestamp });
    transaction.deleteDraft(label.id);
    return { status };
  });
}

export function unarchiveLabel(records: RecordStore, label: Label) {
  return records.saveRecord(label.id, { ...label, archived: false });
}
