import { act, screen } from '@testing-library/react-native';

import { createObservable } from '../../src/common/observable';
import { createPhone, launchWithBook, pressButton, selectTab } from '../support/appDriver';
import { buildNote } from '../support/records';

it('opens an existing book in evictable storage, with a warning', async () => {
  const storagePersistence = { status: createObservable('evictable') };

  await launchWithBook([buildNote()], { device: { ...createPhone(), storagePersistence } });

  expect(screen.getByText('First swim')).toBeOnTheScreen();
  expect(screen.getByText(/^This browser may now clear your book/)).toBeOnTheScreen();
});

it('ignores the shortcut of a tab that another screen covers', async () => {
  const handlers = new Map();
  const keyboardShortcuts = {
    addHandler(name, handler) {
      handlers.set(name, handler);
      return () => handlers.delete(name);
    },
  };
  await launchWithBook([], { device: { ...createPhone(), keyboardShortcuts } });
  await selectTab('Me');
  await pressButton('Change password');

  expect(await act(async () => handlers.get('new')())).toBe(false);
});
