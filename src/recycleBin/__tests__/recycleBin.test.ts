import { millisecondsInDay } from 'date-fns/constants';

import { buildCycleDay } from '../../../test/support/logRecords';
import { addRecords, buildNote, buildPasswordItem } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import type { RecordContent } from '../../records/record';
import { deletePermanently, moveToRecycleBin, restoreFromRecycleBin } from '../recycleBin';
import { countRemainingDays, purgeRecycleBin } from '../retention';

/** Creates a record on day 0, and deletes it while the clock shows day `deletionDay`. */
async function createDeletedRecord(
  content: RecordContent = buildNote(),
  { deletionDay = 0, purchased = true } = {},
) {
  const { device, manager, session } = await createTestBook({ purchased });
  const { records } = session;
  const startTimeMs = device.clock.getTimeMs();
  const getTimeMs = (day: number) => startTimeMs + day * millisecondsInDay;
  const [recordId] = await addRecords(session, [content]);
  device.clock.setTime(getTimeMs(deletionDay));
  await moveToRecycleBin(records, recordId);

  /** Returns the read status of the record after the purge. */
  async function purgeOnDay(day: number) {
    device.clock.setTime(getTimeMs(day));
    await purgeRecycleBin(records, getTimeMs(day));
    return (await records.readRecord(recordId)).status;
  }
  return { manager, session, records, recordId, getTimeMs, purgeOnDay };
}

describe('restoring a cycle day onto a day that has an entry', () => {
  async function createConflictFixture() {
    const fixture = await createDeletedRecord(buildCycleDay('2027-03-01', { flow: 1 }), {
      purchased: false,
    });
    await addRecords(fixture.session, [
      buildCycleDay('2027-03-01', { flow: 3 }),
      buildPasswordItem(),
      buildPasswordItem(),
    ]);
    return fixture;
  }

  it('reports both entries and changes nothing', async () => {
    const { records, recordId } = await createConflictFixture();

    expect(await restoreFromRecycleBin(records, recordId)).toMatchObject({
      status: 'dayConflict',
      deletedEntry: { flow: 1 },
      existingEntry: { flow: 3 },
    });
    expect(await records.waitUntilLoaded()).toMatchObject({
      cycleDay: [{ flow: 3 }],
      deleted: [{ flow: 1 }],
    });
  });

  it('swaps the two on request, also at the free limit', async () => {
    const { records, recordId } = await createConflictFixture();

    await restoreFromRecycleBin(records, recordId, { replacesExistingEntry: true });

    expect(await records.waitUntilLoaded()).toMatchObject({
      cycleDay: [{ flow: 1 }],
      deleted: [{ flow: 3 }],
    });
  });
});

it('refuses to restore an item past the free limit', async () => {
  const { session, records, recordId } = await createDeletedRecord(buildPasswordItem(), {
    purchased: false,
  });
  await addRecords(session, Array(3).fill(buildPasswordItem()));

  expect(await restoreFromRecycleBin(records, recordId)).toEqual({ status: 'limitReached' });
});

describe('deletePermanently', () => {
  it('removes the record from disk', async () => {
    const { manager, records, recordId } = await createDeletedRecord();

    await deletePermanently(records, [recordId]);

    const nextSession = await relockBook(manager);
    expect(await nextSession.records.readRecord(recordId)).toEqual({ status: 'missing' });
  });

  it('keeps a record that was restored in the meantime', async () => {
    const { records, recordId } = await createDeletedRecord();

    await Promise.all([
      restoreFromRecycleBin(records, recordId),
      deletePermanently(records, [recordId]),
    ]);

    expect((await records.waitUntilLoaded()).note).toHaveLength(1);
  });
});

it('counts the remaining days from 30 down to 0', async () => {
  const { records, recordId, getTimeMs } = await createDeletedRecord();

  const remainingDays = [-5, 0, 0.5, 1, 29.9, 30, 45].map((day) =>
    countRemainingDays(records.getSummary(recordId), getTimeMs(day)),
  );

  expect(remainingDays).toEqual([30, 30, 30, 29, 1, 0, 0]);
});

describe('purgeRecycleBin', () => {
  it.each([
    [29.99, 'found'],
    [30, 'missing'],
    [180, 'missing'],
  ])('on day %d leaves the record %s', async (day, expectedStatus) => {
    const { purgeOnDay } = await createDeletedRecord();

    expect(await purgeOnDay(day)).toBe(expectedStatus);
  });

  it.each([365, 3_650, -40, -365, -20_000])(
    'keeps the record through a clock error of %i days and its correction',
    async (errorDays) => {
      const { purgeOnDay } = await createDeletedRecord();

      await purgeOnDay(errorDays);

      expect(await purgeOnDay(1)).toBe('found');
    },
  );

  it('removes the record 30 days after a wrong clock was corrected', async () => {
    const { purgeOnDay } = await createDeletedRecord();
    await purgeOnDay(365);
    await purgeOnDay(1);

    expect(await purgeOnDay(31)).toBe('missing');
  });

  it.each([-40, -20_000])(
    'keeps a record deleted while the clock was off by %i days',
    async (deletionDay) => {
      const { purgeOnDay } = await createDeletedRecord(buildNote(), { deletionDay });

      expect(await purgeOnDay(1)).toBe('found');
    },
  );
});
