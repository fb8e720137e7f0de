import { formatEditorState, parseEditorState } from '../../../../test/support/notes';
import { completeLineBreak } from '../lineBreak';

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
  ['breaks after a closing marker', '**cold|**', '**cold**\n|'],
  ['continues after a closing marker', '- *hat|*', '- *hat*\n- |'],
  ['adds nothing after a heading', '## Plan|', '## Plan\n|'],
])('%s', (_name, input, expected) => {
  const afterReturn = parseEditorState(input.replace('|', '\n|'));

  expect(formatEditorState(completeLineBreak(input.replace('|', ''), afterReturn))).toBe(expected);
});

it('does not restore a marker that was deleted', () => {
  expect(completeLineBreak('- hat\n-', parseEditorState('- hat\n|')).text).toBe('- hat\n');
});
