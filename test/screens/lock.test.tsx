import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createPhone,
  killAndRelaunchApp,
  launchApp,
  launchWithBook,
  pressButton,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { TEST_PASSWORD } from '../support/testBook';

async function lockWithBiometricsEnabled() {
  const { device } = await launchWithBook();
  await selectTab('Me');
  await pressButton('Face unlock', 'switch');
  await submitPassword(TEST_PASSWORD, 'Continue');
  await pressButton('Lock now');
  return device;
}

it('counts down the lockout across a restart', async () => {
  const { device } = await launchWithBook();
  await pressButton('Lock now');
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await submitPassword('wrong');
  expect(screen.getByText('Too many tries. Try again in 0:30.')).toBeOnTheScreen();

  await advanceTime(device, 10_000);
  await killAndRelaunchApp(device);
  expect(screen.getByText('Too many tries. Try again in 0:20.')).toBeOnTheScreen();

  await advanceTime(device, 20_000);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
});

it('unlocks with biometrics', async () => {
  await lockWithBiometricsEnabled();

  await pressButton('Use face unlock');

  expect(await screen.findByText('Change password')).toBeOnTheScreen();
});

it('falls back to the password when the biometric key is lost', async () => {
  const device = await lockWithBiometricsEnabled();
  device.biometrics.outcome = 'keyLost';

  await pressButton('Use face unlock');
  expect(screen.getByText(/^Face unlock changed on this device/)).toBeOnTheScreen();

  await unlockBook();
  expect(await screen.findByRole('switch', { name: 'Face unlock' })).not.toBeChecked();
});

it('shows an error, and not Welcome, when the registry is unreadable', async () => {
  const device = createPhone();
  await device.files.writeFile('registry.db', device.crypto.getRandomBytes(4096));

  await launchApp(device);

  expect(screen.getByText('Your book could not be opened')).toBeOnTheScreen();
  expect(screen.queryByText('Start a new book')).toBeNull();
});
