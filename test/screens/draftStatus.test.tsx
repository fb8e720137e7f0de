import { screen } from '@testing-library/react-native';

import { advanceTime, fillField, launchWithBook, pressButton } from '../support/appDriver';

it.each([
  ['Draft kept', Infinity],
  ['Draft not kept: free up storage', 0],
])('says "%s" when the disk accepts %d more writes', async (expectedText, remainingWriteCount) => {
  const { device } = await launchWithBook();
  await pressButton('New entry');
  device.disk.remainingWriteCount = remainingWriteCount;

  await fillField('Entry', 'Half typed');
  await advanceTime(device, 1_000);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
