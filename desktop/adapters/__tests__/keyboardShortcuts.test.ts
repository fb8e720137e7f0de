import { matchShortcut } from '../keyboardShortcuts';

it.each([
  ['Ctrl+S', { key: 's', code: 'KeyS', ctrlKey: true }, 'save'],
  ['Ctrl+S with Caps Lock', { key: 'S', code: 'KeyS', ctrlKey: true }, 'save'],
  ['Ctrl+S on a Russian layout', { key: 'ы', code: 'KeyS', ctrlKey: true }, 'save'],
  ['Ctrl+N on a Dvorak layout', { key: 'n', code: 'KeyL', ctrlKey: true }, 'new'],
  ['Escape', { key: 'Escape', code: 'Escape' }, 'close'],
])('matches %s', (_, event, expectedName) => {
  expect(matchShortcut(event as KeyboardEvent, false)).toBe(expectedName);
});

it.each([
  ['a letter alone', { key: 's', code: 'KeyS' }],
  ['AltGr+L, which types ł', { key: 'ł', code: 'KeyL', ctrlKey: true, altKey: true }],
  ['Escape during composition', { key: 'Escape', code: 'Escape', isComposing: true }],
])('ignores %s', (_, event) => {
  expect(matchShortcut(event as KeyboardEvent, false)).toBeUndefined();
});

it('uses Command and not Control on a Mac', () => {
  const event = { key: 'f', code: 'KeyF' };

  expect(matchShortcut({ ...event, metaKey: true } as KeyboardEvent, true)).toBe('search');
  expect(matchShortcut({ ...event, ctrlKey: true } as KeyboardEvent, true)).toBeUndefined();
});
