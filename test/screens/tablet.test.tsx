import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  fillField,
  launchWithBook,
  pressButton,
  selectTab,
  waitUntilIdle,
} from '../support/appDriver';
import { buildCard } from '../support/vaultRecords';

const PORTRAIT = { width: 834, height: 1194, scale: 2, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 1194, height: 834 };

async function rotateTablet(window: typeof PORTRAIT) {
  act(() => Dimensions.set({ window }));
  await waitUntilIdle();
}

beforeEach(() => Dimensions.set({ window: PORTRAIT }));

it('shows the list beside the open item after rotating to landscape', async () => {
  await launchWithBook([buildCard()]);
  await selectTab('Vault');
  await selectTab('Cards');
  await pressButton(/^Harbour Bank/);

  await rotateTablet(LANDSCAPE);

  expect(screen.getByRole('tab', { name: 'Cards' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Show Card number' })).toBeOnTheScreen();
});

it('keeps the text of a form through both rotations', async () => {
  await launchWithBook();
  await pressButton('New entry');
  await fillField('Entry', 'Half typed');

  await rotateTablet(LANDSCAPE);
  await rotateTablet(PORTRAIT);

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('keeps an open sheet and its text when rotating', async () => {
  await launchWithBook();
  await selectTab('Records');
  await pressButton('Log today');
  await fillField('Note', 'Half typed');

  await rotateTablet(LANDSCAPE);

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});
