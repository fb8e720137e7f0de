import { screen } from '@testing-library/react-native';

import { createPhone, launchWithBook, selectTab } from '../support/appDriver';
import { logFlow } from '../support/recordsDriver';

it('shows an average of 28 days and 26 April after period starts on 1 and 29 March', async () => {
  const device = createPhone();
  device.clock.setTime(new Date(2027, 2, 30, 9));
  await launchWithBook([], { device, purchased: false });
  await selectTab('Records');
  await logFlow('1 March 2027');
  expect(screen.getByText('Log two periods to estimate')).toBeOnTheScreen();

  await logFlow('29 March 2027');

  expect(screen.getByText('28 days')).toBeOnTheScreen();
  expect(screen.getByText('26 April')).toBeOnTheScreen();
  expect(screen.getByText(/Not a diagnosis or contraception/)).toBeOnTheScreen();
});
