import {
  addCalendarMonths,
  type CalendarDay,
  getMonthOfDay,
  toCalendarDay,
} from '../../src/common/calendarDay';
import type { RecordContent } from '../../src/records/record';
import type { Session } from '../../src/session/session';
import { defaultCurrencyPreference } from '../../src/spending/currency';
import { getDefaultLabelId, type LabelNameKey } from '../../src/spending/defaultLabels';
import { addRecords } from './addRecords';

/** `signedMinor` is negative for an expense. */
type Entry = [
  signedMinor: number,
  category: LabelNameKey,
  account: LabelNameKey,
  note?: string,
  currency?: string,
];
type DatedEntry = [dayOfMonth: number, ...Entry];

const CURRENCY = 'EUR';

const FIXED_ENTRIES: DatedEntry[] = [
  [1, 290_000, 'salary', 'bankAccount'],
  [2, -82_000, 'home', 'bankAccount', 'Rent'],
  [4, -3_600, 'transport', 'debitCard', 'Bus pass'],
  [20, -2_500, 'bills', 'bankAccount', 'Phone'],
];

const VARIABLE_ENTRIES: DatedEntry[] = [
  [1, -1_850, 'leisure', 'cash', 'Cinema'],
  [5, -6_410, 'groceries', 'debitCard'],
  [6, -4_780, 'eatingOut', 'creditCard', 'Dinner with Sam'],
  [6, -1_295, 'health', 'debitCard', 'Pharmacy'],
  [8, -2_499, 'shopping', 'creditCard', 'Bookshop'],
  [10, -4_825, 'groceries', 'debitCard'],
  [12, -7_500, 'transport', 'creditCard', 'Train home'],
  [13, -7_160, 'groceries', 'debitCard'],
  [15, 12_000, 'otherIncome', 'bankAccount', 'Piano lessons'],
  [16, -2_240, 'eatingOut', 'cash', 'Lunch'],
  [21, -6_835, 'bills', 'bankAccount', 'Electricity'],
  [23, -5_590, 'groceries', 'debitCard', 'Market'],
  [26, -3_420, 'eatingOut', 'debitCard', 'Pizza'],
  [28, -4_315, 'groceries', 'debitCard'],
];

/** The current month first. `scale` multiplies the variable entries. */
const MONTHS: { scale: number; extraEntries: DatedEntry[] }[] = [
  { scale: 1, extraEntries: [] },
  {
    scale: 1.24,
    extraEntries: [
      [17, -14_200, 'travel', 'creditCard', 'Two nights in York', 'GBP'],
      [18, -3_650, 'eatingOut', 'creditCard', 'Tea room', 'GBP'],
      [18, -8_900, 'travel', 'creditCard', 'Flight home'],
    ],
  },
  { scale: 0.91, extraEntries: [[9, 5_000, 'gifts', 'cash', 'From Gran']] },
  { scale: 1.38, extraEntries: [[19, -54_900, 'shopping', 'creditCard', 'New bicycle']] },
  { scale: 1.07, extraEntries: [[24, -8_500, 'health', 'debitCard', 'Dentist']] },
  { scale: 1.16, extraEntries: [[11, -21_000, 'home', 'debitCard', 'Armchair']] },
];

const TODAY_ENTRIES: Entry[] = [
  [-4_250, 'groceries', 'debitCard'],
  [-420, 'eatingOut', 'cash', 'After the swim'],
];

function buildTransaction(
  date: CalendarDay,
  [signedMinor, category, account, note = '', currency = CURRENCY]: Entry,
  scale = 1,
): RecordContent<'transaction'> {
  return {
    type: 'transaction',
    direction: signedMinor > 0 ? 'income' : 'expense',
    amountMinor: Math.round(Math.abs(signedMinor) * scale),
    currency,
    categoryId: getDefaultLabelId(category),
    accountId: getDefaultLabelId(account),
    date,
    note,
  };
}

export async function addSampleSpending(session: Session): Promise<void> {
  const today = toCalendarDay(session.device.adapters.clock.getTimeMs());
  const transactions = MONTHS.flatMap(({ scale, extraEntries }, monthIndex) => {
    const month = addCalendarMonths(getMonthOfDay(today), -monthIndex);
    const toDate = (dayOfMonth: number) => `${month}-${String(dayOfMonth).padStart(2, '0')}`;
    return [
      ...[...FIXED_ENTRIES, ...extraEntries].map(([day, ...entry]) =>
        buildTransaction(toDate(day), entry),
      ),
      ...VARIABLE_ENTRIES.map(([day, ...entry]) => buildTransaction(toDate(day), entry, scale)),
    ];
  });
  await session.preferences.setPreference(defaultCurrencyPreference, CURRENCY);
  await addRecords(session, [
    ...transactions.filter(({ date }) => date <= today),
    ...TODAY_ENTRIES.map((entry) => buildTransaction(today, entry)),
  ]);
}
