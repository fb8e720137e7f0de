import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  killAndRelaunchApp,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { buildCycleDay } from '../support/logRecords';
import { logFlow, openCycleDay } from '../support/recordsDriver';

/** The fake clock's day is 18 March 2027. */
async function launchWithPeriodDays(periodDates: string[], options = {}) {
  const { device } = await launchWithBook(
    periodDates.map((date) => buildCycleDay(date)),
    options,
  );
  await selectTab('Records');
  return device;
}

it('explains why starts 70 days apart give no estimate', async () => {
  await launchWithPeriodDays(['2027-01-01', '2027-03-12']);

  expect(screen.getByText(/start 15 to 60 days apart/)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN/)).toBeNull();
});

it('opens no sheet for a future day, and says why', async () => {
  await launchWithPeriodDays([]);

  await openCycleDay('19 March 2027');

  expect(screen.getByText('You can log today and earlier days.')).toBeOnTheScreen();
  expect(screen.queryByText('Symptoms')).toBeNull();
});

it('opens no sheet for a fourth item of a free book', async () => {
  await launchWithPeriodDays(['2027-03-01', '2027-03-02', '2027-03-03'], { purchased: false });

  await openCycleDay('4 March 2027');

  expect(screen.getByText('Room for everything')).toBeOnTheScreen();
  expect(screen.queryByText('Symptoms', { includeHiddenElements: true })).toBeNull();
});

it.each([
  ['Log as a period day', '2 March 2027, Period'],
  ['Leave empty', '2 March 2027'],
])('after "%s", labels the day in a gap "%s"', async (buttonName, expectedLabel) => {
  await launchWithPeriodDays(['2027-03-01']);
  await logFlow('3 March 2027');

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('reopens the day sheet with its unsaved values after a lock', async () => {
  const device = await launchWithPeriodDays([]);
  await pressButton('Log today');
  await pressButton('Cramps', 'checkbox');
  await fillField('Note', 'Hot water bottle');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByRole('checkbox', { name: 'Cramps' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hot water bottle');
});

it('reopens the saved entry, not an empty one, when the app is killed just after Save', async () => {
  const device = await launchWithPeriodDays([]);
  await pressButton('Log today');
  await fillField('Note', 'Hot water bottle');
  await advanceTime(device, 1_000);
  await pressButton('Save');

  await killAndRelaunchApp(device);
  await unlockBook();

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Hot water bottle');
});

it('keeps the sheet and its text when the save fails', async () => {
  const device = await launchWithPeriodDays([]);
  await pressButton('Log today');
  await fillField('Note', 'Hot water bottle');
  device.disk.remainingWriteCount = 0;

  await pressButton('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hot water bottle');
});

it.each([
  ['Restore the deleted entry', 'Medium flow'],
  ['Keep the current entry', 'Heavy flow'],
])(
  'after Undo onto a day that was logged again, "%s" leaves only "%s"',
  async (buttonName, expectedTitle) => {
    await launchWithPeriodDays(['2027-03-01']);
    await openCycleDay('1 March 2027');
    await pressButton('Delete');
    await logFlow('1 March 2027', 'Heavy');
    await pressButton('Undo');

    await pressButton(buttonName);

    expect(screen.getByText(/^(Medium|Heavy) flow$/)).toHaveTextContent(expectedTitle);
  },
);
