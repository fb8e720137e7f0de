import { type Direction, labelSchema } from '../records/transaction';
import type { Label } from './labels';

export type LabelNameKey = NonNullable<Label['nameKey']>;

interface DefaultLabel extends Pick<Label, 'icon' | 'color'> {
  /** Stored transactions refer to the id made from this number, so it must never change. */
  idNumber: number;
  /** Absent for an account. */
  direction?: Direction;
}

/** Older than any label that a user creates, so the defaults are listed first. */
const DEFAULT_TIMESTAMP = '2000-01-01T00:00:00.000Z';

const DEFAULTS: Record<LabelNameKey, DefaultLabel> = {
  groceries: { idNumber: 101, direction: 'expense', icon: 'basket', color: 'success' },
  eatingOut: { idNumber: 102, direction: 'expense', icon: 'coffee', color: 'warning' },
  home: { idNumber: 103, direction: 'expense', icon: 'house', color: 'primary' },
  transport: { idNumber: 104, direction: 'expense', icon: 'bus', color: 'purple' },
  bills: { idNumber: 105, direction: 'expense', icon: 'receipt', color: 'warning' },
  shopping: { idNumber: 106, direction: 'expense', icon: 'bag', color: 'rose' },
  health: { idNumber: 107, direction: 'expense', icon: 'heart', color: 'rose' },
  leisure: { idNumber: 108, direction: 'expense', icon: 'ticket', color: 'purple' },
  travel: { idNumber: 109, direction: 'expense', icon: 'plane', color: 'success' },
  otherExpense: { idNumber: 110, direction: 'expense', icon: 'shapes', color: 'primary' },
  salary: { idNumber: 201, direction: 'income', icon: 'briefcase', color: 'success' },
  gifts: { idNumber: 202, direction: 'income', icon: 'gift', color: 'rose' },
  otherIncome: { idNumber: 203, direction: 'income', icon: 'coins', color: 'warning' },
  cash: { idNumber: 301, icon: 'cash', color: 'success' },
  debitCard: { idNumber: 302, icon: 'card', color: 'primary' },
  creditCard: { idNumber: 303, icon: 'card', color: 'purple' },
  bankAccount: { idNumber: 304, icon: 'bank', color: 'warning' },
};

export function getDefaultLabelId(nameKey: LabelNameKey): string {
  return String(DEFAULTS[nameKey].idNumber).padStart(32, '0');
}

function createDefaultLabel(nameKey: LabelNameKey): Label {
  const { direction, icon, color } = DEFAULTS[nameKey];
  return {
    ...(direction ? { type: 'category', direction } : { type: 'account' }),
    id: getDefaultLabelId(nameKey),
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    deletedAt: null,
    name: '',
    nameKey,
    icon,
    color,
    archived: false,
  };
}

/** The labels of a space that has stored none. The first change to a label stores all of them. */
export const DEFAULT_LABELS: readonly Label[] = labelSchema.shape.nameKey
  .unwrap()
  .options.map(createDefaultLabel);
