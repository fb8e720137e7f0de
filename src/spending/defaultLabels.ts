import type { RecordOf } from '../records/record';
import type { Direction } from '../records/transaction';

type Account = RecordOf<'account'>;
type Category = RecordOf<'category'>;

/** Stored transactions refer to the id made from `idNumber`, so a row must keep its number. */
type DefaultRow = [
  idNumber: number,
  nameKey: Account['nameKey'],
  icon: Account['icon'],
  color: Account['color'],
];

/** Older than any label that a user creates, so the defaults are listed first. */
const DEFAULT_TIMESTAMP = '2000-01-01T00:00:00.000Z';

const EXPENSE_ROWS: DefaultRow[] = [
  [101, 'groceries', 'basket', 'success'],
  [102, 'eatingOut', 'coffee', 'warning'],
  [103, 'home', 'house', 'primary'],
  [104, 'transport', 'bus', 'purple'],
  [105, 'bills', 'receipt', 'warning'],
  [106, 'shopping', 'bag', 'rose'],
  [107, 'health', 'heart', 'rose'],
  [108, 'leisure', 'ticket', 'purple'],
  [109, 'travel', 'plane', 'success'],
  [110, 'otherExpense', 'shapes', 'primary'],
];

const INCOME_ROWS: DefaultRow[] = [
  [201, 'salary', 'briefcase', 'success'],
  [202, 'gifts', 'gift', 'rose'],
  [203, 'otherIncome', 'coins', 'warning'],
];

const ACCOUNT_ROWS: DefaultRow[] = [
  [301, 'cash', 'cash', 'success'],
  [302, 'debitCard', 'card', 'primary'],
  [303, 'creditCard', 'card', 'purple'],
  [304, 'bankAccount', 'bank', 'warning'],
];

function createLabelFields([idNumber, nameKey, icon, color]: DefaultRow) {
  return {
    id: String(idNumber).padStart(32, '0'),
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

function createCategories(direction: Direction, rows: DefaultRow[]): Category[] {
  return rows.map((row) => ({ type: 'category', direction, ...createLabelFields(row) }));
}

/** The labels of a space that has stored none. The first change to a label stores all of them. */
export const DEFAULT_LABELS: readonly (Category | Account)[] = [
  ...createCategories('expense', EXPENSE_ROWS),
  ...createCategories('income', INCOME_ROWS),
  ...ACCOUNT_ROWS.map((row): Account => ({ type: 'account', ...createLabelFields(row) })),
];
