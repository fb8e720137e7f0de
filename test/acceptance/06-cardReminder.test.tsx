import { screen } from '@testing-library/react-native';

import {
  createPhone,
  fillField,
  launchWithBook,
  pressButton,
  selectTab,
} from '../support/appDriver';
import type { TestDevice } from '../support/testDevice';
import { buildCard } from '../support/vaultRecords';

function listNotifications(device: TestDevice) {
  return [...device.notifications.scheduled.values()];
}

/** Today is 18 March 2027. */
async function saveNewCard({ expiry = '04/27', permissionOutcome = 'granted' } = {}) {
  const { device } = await launchWithBook();
  device.permissions.outcome = permissionOutcome;
  await selectTab('Vault');
  await selectTab('Cards');
  await pressButton('New card');
  await fillField('Card number', '4000 0000 0001 4821');
  await fillField('Expiry', expiry);
  await pressButton('Save');
  return device;
}

it('schedules a generic reminder 7 days before the first day of the expiry month', async () => {
  const device = await saveNewCard();

  expect(listNotifications(device)).toEqual([
    {
      notificationId: expect.any(String),
      fireAt: new Date(2027, 2, 25, 9),
      title: 'A card needs attention',
      channelName: 'Reminders',
    },
  ]);
});

it('saves the card and says that it has no reminder when permission is refused', async () => {
  const device = await saveNewCard({ permissionOutcome: 'denied' });
  expect(screen.getByText('Saved with no reminder')).toBeOnTheScreen();

  await pressButton('Card ending in 4821');

  expect(screen.getByText('No reminder')).toBeOnTheScreen();
  expect(listNotifications(device)).toEqual([]);
});

it('shows "Expires soon" instead of scheduling a reminder in the past', async () => {
  const device = await saveNewCard({ expiry: '03/27' });

  expect(screen.getByText('Expires soon')).toBeOnTheScreen();
  expect(listNotifications(device)).toEqual([]);
});

it('cancels the reminder on Delete and schedules it again on Undo', async () => {
  const device = await saveNewCard();
  await pressButton('Card ending in 4821');

  await pressButton('Delete');
  expect(listNotifications(device)).toHaveLength(0);

  await pressButton('Undo');
  expect(listNotifications(device)).toHaveLength(1);
});

it('schedules at unlock the reminder of a card that has none', async () => {
  const device = createPhone();
  device.permissions.grantedNames.add('notifications');

  await launchWithBook([buildCard()], { device });

  expect(listNotifications(device)).toHaveLength(1);
});
