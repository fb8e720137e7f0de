import { formatEditorState, parseEditorState } from '../../../../test/support/notes';
import { continueList, toggleCheckbox, toggleLineStyle } from '../lineEditing';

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

describe('continueList', () => {
  it.each([
    ['continues a list', '- hat|', '- hat\n- |'],
    ['continues before another line', '- hat|\nend', '- hat\n- |\nend'],
    ['starts the next checkbox unticked', '- [x] hat|', '- [x] hat\n- [ ] |'],
    ['increments a number', '9. hat|', '9. hat\n10. |'],
    ['keeps the indent', '  - hat|', '  - hat\n  - |'],
    ['splits an item', '- hat|map', '- hat\n- |map'],
    ['ends the list at an empty item', '- hat\n- |', '- hat\n|'],
    ['adds nothing before a marker', '|- hat', '\n|- hat'],
    ['adds nothing on the line below a list', '- hat\n|', '- hat\n\n|'],
    ['adds nothing after a heading', '## Plan|', '## Plan\n|'],
  ])('%s', (_name, input, expected) => {
    const afterReturn = parseEditorState(input.replace('|', '\n|'));

    expect(formatEditorState(continueList(input.replace('|', ''), afterReturn))).toBe(expected);
  });

  it('does not restore a marker that was deleted', () => {
    expect(continueList('- hat\n-', parseEditorState('- hat\n|')).text).toBe('- hat\n');
  });
});

it('toggles only the checkbox at the offset', () => {
  expect(toggleCheckbox('- [ ] hat\n- [ ] hat [ ]', 16)).toBe('- [ ] hat\n- [x] hat [ ]');
});
