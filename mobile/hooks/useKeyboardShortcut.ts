import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import type { ShortcutName } from '../../src/ports/keyboardShortcuts';
import { InertContext } from '../state/inert';
import { useAdapters } from '../state/services';

/** Runs `action` on the shortcut, while the caller is in the focused screen or the top sheet. */
export function useKeyboardShortcut(name: ShortcutName | undefined, action: () => void): void {
  const { keyboardShortcuts } = useAdapters();
  // Undefined in a sheet and in the wide layout's tab, which are outside every route.
  const navigation = use(NavigationContext);
  // Read conditionally, so that opening a sheet re-renders no control on a phone.
  const isEnabled = keyboardShortcuts && name && !use(InertContext);

  const handleShortcut = useEffectEvent(() => {
    if (!isEnabled || navigation?.isFocused() === false) return false;
    action();
    return true;
  });

  useEffect(
    () => name && keyboardShortcuts?.addHandler(name, () => handleShortcut()),
    [keyboardShortcuts, name],
  );
}
