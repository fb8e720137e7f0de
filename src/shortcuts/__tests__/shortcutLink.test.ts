import { parseShortcutLink } from '../shortcutLink';

it.each(['note', 'transaction', 'password'])('parses the link of the %s shortcut', (shortcut) => {
  expect(parseShortcutLink(`latchbook://new/${shortcut}`)).toBe(shortcut);
});

it.each([
  '',
  'latchbook://new/card',
  'latchbook://new/constructor',
  'latchbook://new/note?body=text',
  'latchbook://new/note/0123',
  'https://example.com/new/note',
])('ignores the link %p', (link) => {
  expect(parseShortcutLink(link)).toBeNull();
});
