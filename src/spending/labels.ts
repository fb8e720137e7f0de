import type { RecordOf } from '../records/record';
import { compareSummaries } from '../records/summaryList';
import type { Direction } from '../records/transaction';
import type { SummaryLists } from '../storage/summaryIndex';
import { DEFAULT_LABELS } from './defaultLabels';

/** A category or an account. Both are named, archived and deleted by the same rules. */
export type Label = RecordOf<'category' | 'account'>;

/** The labels that are offered together: the categories of one direction, or the accounts. */
export type LabelGroup = Direction | 'account';

export function getLabelGroup(label: Label): LabelGroup {
  return label.type === 'account' ? 'account' : label.direction;
}

/** Returns every label, archived ones included, oldest first. `lists` must be fully loaded. */
export function listLabels(lists: Pick<SummaryLists, 'category' | 'account'>): readonly Label[] {
  const storedLabels = [...lists.category, ...lists.account];
  return storedLabels.length > 0 ? storedLabels.sort(compareSummaries).reverse() : DEFAULT_LABELS;
}

/** Returns the labels of `group` that are not archived, and `currentId` even if it is. */
export function listSelectableLabels(
  labels: readonly Label[],
  group: LabelGroup,
  currentId?: string,
): Label[] {
  return labels.filter(
    (label) => getLabelGroup(label) === group && (!label.archived || label.id === currentId),
  );
}

export function getLabelType(group: LabelGroup): Label['type'] {
  return group === 'account' ? 'account' : 'category';
}
