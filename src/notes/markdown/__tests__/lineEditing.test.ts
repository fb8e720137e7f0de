import { formatEditorState, parseEditorState } from '../../../../test/support/notes';
import { toggleCheckbox, toggleLineStyle } from '../lineEditing';

describe('toggleLineStyle', () => {
  it.each([
    ['marks an empty body', 'heading', '|', '## |'],
    ['marks an empty last line', 'bullet', 'a\n|', 'a\n- |'],
    ['marks an empty first line', 'bullet', '|\na', '- |\na'],
    ['keeps the cursor in its word', 'quote', 'a\nco|ld', 'a\n> co|ld'],
    ['removes the same style', 'quote', '> co|ld', 'co|ld'],
    ['replaces another style', 'checkbox', '- h|at', '- [ ] h|at'],
    ['skips blank lines of a selection', 'bullet', '|hat\n\nmap|', '- |hat\n\n- map|'],
    ['keeps the tick of a styled line', 'checkbox', '- [x] |hat\nmap|', '- [x] |hat\n- [ ] map|'],
    ['stops at a selected line feed', 'bullet', '|hat\n|map', '- |hat\n|map'],
  ])('%s', (_name, style, input, expected) => {
    expect(formatEditorState(toggleLineStyle(parseEditorState(input), style))).toBe(expected);
  });
});

it('toggles only the checkbox at the offset', () => {
  expect(toggleCheckbox('- [ ] hat\n- [ ] hat [ ]', 16)).toBe('- [ ] hat\n- [x] hat [ ]');
});
