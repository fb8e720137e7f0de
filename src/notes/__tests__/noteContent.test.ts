import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook } from '../../../test/support/testBook';
import { summarizeNote } from '../../records/note';
import { toggleCheckbox } from '../markdown/lineEditing';
import { isNoteSealed } from '../noteAccess';
import { createEmptyNote, isNoteEmpty, updateNote } from '../noteContent';

it('records the local day and time of creation', () => {
  expect(createEmptyNote(new Date(2027, 2, 18, 23, 59).getTime())).toMatchObject({
    createdDate: '2027-03-18',
    createdTime: '23:59',
  });
});

it.each(['2027-03-17T10:30:00.000Z', '2027-03-19T10:30:00.000Z'])(
  'lists a note under the day on which it was written in another time zone, at %s',
  (createdAt) => {
    expect(summarizeNote({ ...buildNote({ createdDate: '2027-03-18' }), createdAt }).date).toBe(
      '2027-03-18',
    );
  },
);

it.each([
  [{ title: ' ', body: '\n', favourite: true }, true],
  [{ mood: 'good' }, false],
  [{ tags: ['sea'] }, false],
  [{ title: 'Swim' }, false],
])('decides whether a note with %j is empty', (content, expected) => {
  expect(isNoteEmpty({ ...createEmptyNote(0), ...content })).toBe(expected);
});

it.each([
  ['2028-03-10', true],
  ['2028-03-11', false],
])('decides on %s whether a capsule for 11 March is sealed', (today, expected) => {
  expect(isNoteSealed({ capsuleOpenAt: '2028-03-11' }, today)).toBe(expected);
});

it('keeps both of two concurrent updates', async () => {
  const { session } = await createTestBook();
  const [recordId] = await addRecords(session, [buildNote({ body: '- [ ] hat\n- [ ] map' })]);

  await Promise.all(
    [0, 10].map((offset) =>
      updateNote(session.records, recordId, ({ body }) => ({ body: toggleCheckbox(body, offset) })),
    ),
  );

  expect((await session.records.readRecord(recordId)).record.body).toBe('- [x] hat\n- [x] map');
});
