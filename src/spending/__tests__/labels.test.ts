import { addRecords } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { buildTransaction, buildTransactionSummaries } from '../../../test/support/transactions';
import { moveToRecycleBin } from '../../recycleBin/recycleBin';
import { DEFAULT_LABELS, getDefaultLabelId } from '../defaultLabels';
import { createLabelFormSchema } from '../labelForm';
import { listLabels, listSelectableLabels } from '../labels';
import { removeLabel, saveLabel, unarchiveLabel } from '../labelStore';
import { getDefaultAccountId, getExpenseDefaults } from '../transactionDefaults';

function getDefaultLabel(nameKey) {
  return DEFAULT_LABELS.find((label) => label.nameKey === nameKey);
}

async function listSelectableNames(session, group) {
  const labels = listLabels(await session.records.waitUntilLoaded());
  return listSelectableLabels(labels, group).map(({ name, nameKey }) => nameKey ?? name);
}

describe('stored labels', () => {
  it('lists a new label after the defaults', async () => {
    const { manager, session } = await createTestBook();
    const fields = { group: 'income', name: 'Tips', nameKey: null, icon: 'coins', color: 'rose' };

    await saveLabel(session.records, session.records.createRecordId(), fields);

    expect(await listSelectableNames(await relockBook(manager), 'income')).toEqual([
      'salary',
      'gifts',
      'otherIncome',
      'Tips',
    ]);
  });

  it('does not bring back a deleted default', async () => {
    const { manager, session } = await createTestBook();

    const result = await removeLabel(session.records, getDefaultLabel('gifts'));

    expect(result).toEqual({ status: 'deleted' });
    expect(await listSelectableNames(await relockBook(manager), 'income')).toEqual([
      'salary',
      'otherIncome',
    ]);
  });

  it.each(['groceries', 'debitCard'])('archives %s when a transaction uses it', async (nameKey) => {
    const { session } = await createTestBook();
    await addRecords(session, [buildTransaction()]);

    await removeLabel(session.records, getDefaultLabel(nameKey));

    expect(session.records.getSummary(getDefaultLabelId(nameKey))).toMatchObject({
      nameKey,
      archived: true,
    });
  });

  it('archives a label that only a transaction in the recycle bin uses', async () => {
    const { session } = await createTestBook();
    const [recordId] = await addRecords(session, [buildTransaction()]);
    await moveToRecycleBin(session.records, recordId);

    expect(await removeLabel(session.records, getDefaultLabel('groceries'))).toEqual({
      status: 'archived',
    });
  });

  it('offers an unarchived label at its former index', async () => {
    const { session } = await createTestBook();
    await addRecords(session, [buildTransaction()]);
    await removeLabel(session.records, getDefaultLabel('debitCard'));

    await unarchiveLabel(session.records, getDefaultLabel('debitCard'));

    expect(await listSelectableNames(session, 'account')).toEqual([
      'cash',
      'debitCard',
      'creditCard',
      'bankAccount',
    ]);
  });

  it('keeps the last label of a group', async () => {
    const { session } = await createTestBook();

    for (const nameKey of ['salary', 'gifts', 'otherIncome'])
      await removeLabel(session.records, getDefaultLabel(nameKey));

    expect(await listSelectableNames(session, 'income')).toEqual(['otherIncome']);
  });
});

describe('createLabelFormSchema', () => {
  function parseName(name) {
    const schema = createLabelFormSchema({
      group: 'expense',
      label: getDefaultLabel('home'),
      labels: DEFAULT_LABELS,
      getLabelName: (label) => label.nameKey,
      duplicateMessage: 'duplicate',
    });
    return schema.safeParse({ name, icon: 'house', color: 'rose' });
  }

  it('keeps the translation key while the name is unchanged', () => {
    expect(parseName('home').data).toMatchObject({ name: '', nameKey: 'home', color: 'rose' });
  });

  it('drops the translation key of a renamed label', () => {
    expect(parseName(' Rent ').data).toMatchObject({ name: 'Rent', nameKey: null });
  });

  it("refuses another label's name in any letter case", () => {
    expect(parseName('TRAVEL ').error.issues).toMatchObject([
      { path: ['name'], message: 'duplicate' },
    ]);
  });
});

describe('defaults of a new transaction', () => {
  it('remembers the account that was entered last, whatever its date', () => {
    const accountId = getDefaultLabelId('creditCard');
    const transactions = buildTransactionSummaries([
      { date: '2027-03-18' },
      { date: '2027-01-02', accountId },
    ]);

    expect(getDefaultAccountId(DEFAULT_LABELS, transactions)).toBe(accountId);
  });

  it('files a captured expense under Other and Cash in a new book', async () => {
    const { session } = await createTestBook();

    expect(getExpenseDefaults(await session.records.waitUntilLoaded())).toEqual({
      categoryId: '00000000000000000000000000000110',
      accountId: '00000000000000000000000000000301',
    });
  });

  it('never gives a captured expense a removed label', async () => {
    const { session } = await createTestBook();
    await addRecords(session, [buildTransaction()]);
    await removeLabel(session.records, getDefaultLabel('otherExpense'));
    await removeLabel(session.records, getDefaultLabel('debitCard'));

    expect(getExpenseDefaults(await session.records.waitUntilLoaded())).toEqual({
      categoryId: getDefaultLabelId('groceries'),
      accountId: getDefaultLabelId('cash'),
    });
  });
});
