import fc from 'fast-check';

import { addRecords, buildNote, buildPasswordItem } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { moveToRecycleBin, restoreFromRecycleBin } from '../../recycleBin/recycleBin';
import { countLimitedItems, countRemainingFreeItems, isLimitedItem } from '../freeLimit';

/** The items are stored before the purchase is removed, so `itemCount` may exceed the limit. */
async function createFreeBook(itemCount) {
  const { manager, session } = await createTestBook();
  const recordIds = await addRecords(session, Array(itemCount).fill(buildPasswordItem()));
  await manager.device.registry.applyChange(() => ({ settings: { purchased: false } }));
  return { manager, session, records: session.records, recordIds };
}

async function saveNewRecord(records, content = buildPasswordItem()) {
  return (await records.saveRecord(records.createRecordId(), content)).status;
}

describe('isLimitedItem', () => {
  it.each(['password', 'card', 'document', 'other', 'cycleDay', 'intimacy', 'transaction'])(
    'counts type %s',
    (type) => expect(isLimitedItem({ type, deletedAt: null })).toBe(true),
  );

  it.each(['note', 'folder', 'category', 'account'])('does not count type %s', (type) =>
    expect(isLimitedItem({ type, deletedAt: null })).toBe(false),
  );
});

describe('a free book', () => {
  it('accepts a third item and refuses a fourth', async () => {
    const { records } = await createFreeBook(2);

    expect(await saveNewRecord(records)).toBe('saved');
    expect(await saveNewRecord(records)).toBe('limitReached');
  });

  it('accepts a note at the limit', async () => {
    const { records } = await createFreeBook(3);

    expect(await saveNewRecord(records, buildNote())).toBe('saved');
  });

  it('accepts only one of two concurrent saves of the last free item', async () => {
    const { records } = await createFreeBook(2);

    const statuses = await Promise.all([saveNewRecord(records), saveNewRecord(records)]);

    expect(statuses).toEqual(['saved', 'limitReached']);
  });

  it('refuses the restore in delete, add, restore, and keeps the item in the bin', async () => {
    const { records, recordIds } = await createFreeBook(3);
    await moveToRecycleBin(records, recordIds[0]);

    expect(await saveNewRecord(records)).toBe('saved');
    expect(await restoreFromRecycleBin(records, recordIds[0])).toEqual({ status: 'limitReached' });
    expect((await records.waitUntilLoaded()).deleted).toHaveLength(1);
  });

  it('counts items on pages that are not loaded yet', async () => {
    const { manager, session } = await createFreeBook(3);
    await addRecords(session, Array(400).fill(buildNote()));
    const { records } = await relockBook(manager);

    expect(records.snapshot.getValue().lists.password).toEqual([]);
    expect(await saveNewRecord(records)).toBe('limitReached');
  });

  it('accepts a fourth item as soon as the purchase is recorded', async () => {
    const { manager, records } = await createFreeBook(3);

    await manager.device.registry.applyChange(() => ({ settings: { purchased: true } }));

    expect(await saveNewRecord(records)).toBe('saved');
  });

  it('never exceeds three items under concurrent saves, deletes and restores', async () => {
    const { records } = await createFreeBook(0);
    const recordIds = Array.from({ length: 6 }, () => records.createRecordId());
    const operations = {
      save: (recordId) => records.saveRecord(recordId, buildPasswordItem()),
      delete: (recordId) => moveToRecycleBin(records, recordId),
      restore: (recordId) => restoreFromRecycleBin(records, recordId),
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat(5));

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 5 }), async (steps) => {
        await Promise.all(steps.map(([name, index]) => operations[name](recordIds[index])));

        expect(countLimitedItems(await records.waitUntilLoaded())).toBeLessThanOrEqual(3);
      }),
    );
  });
});

describe('a book over the limit', () => {
  it('stays readable and editable', async () => {
    const { records, recordIds } = await createFreeBook(5);

    await records.saveRecord(recordIds[4], buildPasswordItem({ title: 'Edited' }));

    expect(await records.readRecord(recordIds[4])).toMatchObject({ record: { title: 'Edited' } });
  });

  it('allows a delete that leaves it over the limit', async () => {
    const { records, recordIds } = await createFreeBook(5);

    expect(await moveToRecycleBin(records, recordIds[0])).toEqual({ status: 'saved' });
  });

  it('has 0 free items, not a negative count', async () => {
    const { records } = await createFreeBook(5);

    expect(countRemainingFreeItems(await records.waitUntilLoaded())).toBe(0);
  });
});
