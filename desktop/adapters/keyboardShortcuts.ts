import {
  type KeyboardShortcuts,
  SHORTCUT_NAMES,
  type ShortcutName,
} from '../../src/ports/keyboardShortcuts';

/** Each is pressed with Command on a Mac, and with Control elsewhere. `close` is Escape. */
const SHORTCUT_LETTERS: Record<ShortcutName, string | null> = {
  new: 'N',
  search: 'F',
  save: 'S',
  lock: 'L',
  close: null,
};

export function matchShortcut(event: KeyboardEvent, isMac: boolean): ShortcutName | undefined {
  // During composition, Escape belongs to the input method.
  if (event.isComposing || event.altKey || event.shiftKey) return undefined;
  if (event.key === 'Escape') return 'close';
  if (!(isMac ? event.metaKey : event.ctrlKey)) return undefined;
  // A non-Latin layout reports its own letter in `key`, so the physical key decides there.
  const letter = /^[ -~]$/.test(event.key)
    ? event.key.toUpperCase()
    : event.code.replace('Key', '');
  return SHORTCUT_NAMES.find((name) => SHORTCUT_LETTERS[name] === letter);
}

export function createKeyboardShortcuts(): KeyboardShortcuts {
  const isMac = navigator.userAgent.includes('Macintosh');
  const registrations = new Set<{ name: ShortcutName; handler: () => boolean }>();

  function handleKeyDown(event: KeyboardEvent) {
    const pressedName = matchShortcut(event, isMac);
    if (!pressedName) return;
    // Also without a handler: the browser's Save Page would write the open book as plaintext.
    event.preventDefault();
    if (event.repeat) return;
    for (const { name, handler } of [...registrations].reverse())
      if (name === pressedName && handler()) return;
  }

  // react-native-web's text inputs stop `keydown` from bubbling.
  addEventListener('keydown', handleKeyDown, { capture: true });

  return {
    addHandler(name, handler) {
      const registration = { name, handler };
      registrations.add(registration);
      return () => registrations.delete(registration);
    },
    getKeyLabels(name) {
      const letter = SHORTCUT_LETTERS[name];
      return letter ? [isMac ? '⌘' : 'Ctrl', letter] : ['Esc'];
    },
  };
}
