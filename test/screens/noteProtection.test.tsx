import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { buildNote } from '../support/records';
import { TEST_PASSWORD } from '../support/testBook';

const BODY = 'Private words';
const DAY_MS = 86_400_000;

function launchWithLockedNote() {
  return launchWithBook([buildNote({ body: BODY, locked: true })]);
}

async function openLockedNote(password = TEST_PASSWORD) {
  const { device } = await launchWithLockedNote();
  await pressButton(/First swim/);
  await submitPassword(password, 'Open entry');
  return device;
}

async function chooseOption(name) {
  await pressButton('Entry options');
  await pressButton(name);
}

async function startNoteWithOption(name) {
  const { device } = await launchWithBook();
  await pressButton('New entry');
  await fillField('Entry', BODY);
  await chooseOption(name);
  return device;
}

describe('a locked note', () => {
  it('stays hidden after a wrong password', async () => {
    await openLockedNote('wrong password');

    expect(getRenderedStrings()).not.toContain(BODY);
  });

  it('asks again at the next opening', async () => {
    await openLockedNote();
    expect(screen.getByText(BODY)).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton(/First swim/);

    expect(screen.getByText('This entry is locked')).toBeOnTheScreen();
  });

  it('opens with biometrics', async () => {
    await launchWithLockedNote();
    await selectTab('Me');
    await pressButton('Face unlock', 'switch');
    await submitPassword(TEST_PASSWORD, 'Continue');
    await selectTab('Notes');

    await pressButton(/First swim/);
    await pressButton('Use face unlock');

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  it.each(['Remove lock', 'Delete'])(
    'is unchanged when the password for "%s" is not given',
    async (name) => {
      await openLockedNote();

      await chooseOption(name);
      await pressButton('Close');
      await pressButton('Back');

      expect(screen.getByText('Locked')).toBeOnTheScreen();
    },
  );

  it('shows its excerpt once the lock is removed', async () => {
    await openLockedNote();

    await chooseOption('Remove lock');
    await submitPassword(TEST_PASSWORD, 'Continue');
    await pressButton('Back');

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  it('asks before showing a restored edit, and keeps it', async () => {
    const device = await openLockedNote();
    await pressButton('Edit');
    await fillField('Entry', `${BODY}, continued`);

    await leaveAndReturn(device);
    await unlockBook();
    expect(getRenderedStrings()).not.toContain(BODY);
    await submitPassword(TEST_PASSWORD, 'Open entry');

    expect(screen.getByDisplayValue(`${BODY}, continued`)).toBeOnTheScreen();
  });

  it('asks before showing a restored new note, and keeps it when the question is left', async () => {
    const device = await startNoteWithOption('Lock entry');

    await leaveAndReturn(device);
    await unlockBook();
    expect(getRenderedStrings()).not.toContain(BODY);
    await pressButton('Back');
    await pressButton('New entry');
    await submitPassword(TEST_PASSWORD, 'Open entry');

    expect(screen.getByDisplayValue(BODY)).toBeOnTheScreen();
  });
});

describe('a Time Capsule', () => {
  async function saveCapsule() {
    const device = await startNoteWithOption('Time Capsule');
    await pressButton('19 March 2027');
    await pressButton('Save');
    return device;
  }

  it('stays in the editor when sealing is not confirmed', async () => {
    await saveCapsule();

    await pressButton('Cancel');

    expect(screen.getByDisplayValue(BODY)).toBeOnTheScreen();
  });

  it('opens on its day and not before', async () => {
    const device = await saveCapsule();
    await pressButton('Seal entry');

    await pressButton(/Sealed until 19 March 2027/);
    expect(getRenderedStrings()).not.toContain(BODY);
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    await advanceTime(device, DAY_MS);

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  it('returns to the list after a saved note is sealed', async () => {
    await launchWithBook([buildNote()]);
    await pressButton(/First swim/);
    await pressButton('Edit');
    await chooseOption('Time Capsule');
    await pressButton('19 March 2027');

    await pressButton('Save');
    await pressButton('Seal entry');

    expect(screen.getByRole('button', { name: /Sealed until 19 March 2027/ })).toBeOnTheScreen();
  });
});
