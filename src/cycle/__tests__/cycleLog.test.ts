import { buildCycleDay } from '../../../test/support/logRecords';
import { addRecords } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { addCalendarDays } from '../../common/calendarDay';
import type { RecordContent } from '../../records/record';
import type { RecordStore } from '../../storage/recordStore';
import { fillPeriodGap, saveCycleDay } from '../cycleLog';

/** The fake clock's day is 18 March 2027. */
async function createCycleBook(contents: RecordContent[], { purchased = true } = {}) {
  const { manager, session } = await createTestBook({ purchased });
  return { manager, records: session.records, recordIds: await addRecords(session, contents) };
}

function saveNewDay(records: RecordStore, content: RecordContent<'cycleDay'>) {
  return saveCycleDay(records, records.createRecordId(), content, 'draft');
}

describe('one entry a day', () => {
  it('keeps the later of two concurrent saves, and moves the other to the recycle bin', async () => {
    const { records } = await createCycleBook([]);

    await Promise.all(
      [1, 3].map((flow) => saveNewDay(records, buildCycleDay('2027-03-01', { flow }))),
    );

    expect(await records.waitUntilLoaded()).toMatchObject({
      cycleDay: [{ flow: 3 }],
      deleted: [{ flow: 1 }],
    });
  });

  it('finds an entry on a summary page that is not loaded yet', async () => {
    const days = Array.from({ length: 400 }, (_, index) =>
      buildCycleDay(addCalendarDays('2025-01-01', index)),
    );
    const { records } = await relockBook((await createCycleBook(days)).manager);

    await saveNewDay(records, buildCycleDay('2025-01-01'));

    expect((await records.waitUntilLoaded()).cycleDay).toHaveLength(400);
  });
});

describe('a future day', () => {
  it('is refused', async () => {
    const { records } = await createCycleBook([]);

    expect(await saveNewDay(records, buildCycleDay('2027-03-19'))).toEqual({
      status: 'futureDate',
    });
    expect((await records.waitUntilLoaded()).cycleDay).toEqual([]);
  });

  it('stays editable when it already has an entry', async () => {
    const { records, recordIds } = await createCycleBook([buildCycleDay('2027-03-19')]);

    await saveCycleDay(records, recordIds[0], buildCycleDay('2027-03-19', { flow: 3 }), 'draft');

    expect(await records.waitUntilLoaded()).toMatchObject({ cycleDay: [{ flow: 3 }], deleted: [] });
  });
});

describe('the gap that a period day on 10 March leaves', () => {
  it.each([
    [['2027-03-09'], []],
    [['2027-03-08'], ['2027-03-09']],
    [['2027-03-07'], ['2027-03-08', '2027-03-09']],
    [['2027-03-06'], []],
    [
      ['2027-03-08', '2027-03-13'],
      ['2027-03-09', '2027-03-11', '2027-03-12'],
    ],
  ])('beside the period days %j is %j', async (periodDates, gapDates) => {
    const { records } = await createCycleBook(periodDates.map((date) => buildCycleDay(date)));

    expect(await saveNewDay(records, buildCycleDay('2027-03-10'))).toMatchObject({ gapDates });
  });

  it('is empty across a day that was logged with no flow', async () => {
    const { records } = await createCycleBook([
      buildCycleDay('2027-03-07'),
      buildCycleDay('2027-03-08', { flow: 0 }),
    ]);

    expect(await saveNewDay(records, buildCycleDay('2027-03-10'))).toMatchObject({ gapDates: [] });
  });
});

it('reports no gap after saving a day with no flow', async () => {
  const { records } = await createCycleBook([buildCycleDay('2027-03-08')]);

  expect(await saveNewDay(records, buildCycleDay('2027-03-10', { flow: 0 }))).toMatchObject({
    gapDates: [],
  });
});

describe('fillPeriodGap', () => {
  it('leaves a day that was logged in the meantime', async () => {
    const { records } = await createCycleBook([buildCycleDay('2027-03-08', { flow: 0 })]);

    await fillPeriodGap(records, ['2027-03-08', '2027-03-09'], 1);

    expect((await records.waitUntilLoaded()).cycleDay).toMatchObject([
      { date: '2027-03-09', flow: 1 },
      { date: '2027-03-08', flow: 0 },
    ]);
  });

  it('stores nothing when the gap exceeds the free limit', async () => {
    const { records } = await createCycleBook(
      [buildCycleDay('2027-03-07'), buildCycleDay('2027-03-10')],
      { purchased: false },
    );

    expect(await fillPeriodGap(records, ['2027-03-08', '2027-03-09'], 1)).toEqual({
      status: 'limitReached',
    });
    expect((await records.waitUntilLoaded()).cycleDay).toHaveLength(2);
  });
});
