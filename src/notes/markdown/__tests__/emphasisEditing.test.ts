import fc from 'fast-check';

import { formatEditorState, parseEditorState } from '../../../../test/support/notes';
import { toggleEmphasis } from '../emphasisEditing';

it.each([
  ['wraps a selection', 'bold', 'a |cold| day', 'a **|cold|** day'],
  ['unwraps a selection', 'bold', 'a **|cold|** day', 'a |cold| day'],
  ['unwraps a selection that includes the markers', 'bold', 'a |**cold**| day', 'a |cold| day'],
  ['keeps spaces outside the markers', 'italic', 'a| cold |day', 'a| *cold* |day'],
  ['adds italic to bold', 'italic', '**|cold|**', '***|cold|***'],
  ['removes bold and keeps italic', 'bold', '***|cold|***', '*|cold|*'],
  ['wraps each line after its marker', 'bold', '|- hat\n\n- map|', '|- **hat**\n\n- **map|**'],
  ['merges with an overlapped emphasis', 'bold', '|a **cold** day|', '**|a cold day|**'],
  ['leaves out punctuation that precedes a letter', 'bold', '|很冷。|好', '**|很冷**。|好'],
  ['inserts an empty pair at the cursor', 'bold', 'a |', 'a **|**'],
  ['removes an empty pair', 'bold', 'a **|**', 'a |'],
  ['nests an empty pair', 'italic', 'a **|**', 'a ***|***'],
  ['wraps the word around the cursor', 'italic', 'a ca|fé day', 'a *ca|fé* day'],
  ['unwraps the emphasis around the cursor', 'bold', '**a co|ld day**', 'a co|ld day'],
  ['moves past the closing marker', 'bold', '**cold|**', '**cold**|'],
  ['moves a trailing space past the closing marker', 'bold', '**cold |**', '**cold** |'],
  ['moves past the first of two closing markers', 'italic', '***cold|***', '***cold*|**'],
  ['moves past the second of two closing markers', 'bold', '***cold*|**', '***cold***|'],
])('%s', (_name, style, input, expected) => {
  expect(formatEditorState(toggleEmphasis(parseEditorState(input), style))).toBe(expected);
});

it('changes only asterisks, for any text and selection', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '*', '**', '\n', '- ', '。', '🌊'),
    maxLength: 20,
  });
  fc.assert(
    fc.property(
      text,
      text,
      text,
      fc.constantFrom('bold', 'italic'),
      (before, selected, after, style) => {
        const state = parseEditorState(`${before}|${selected}|${after}`);

        const result = toggleEmphasis(state, style);

        expect(result.text.replaceAll('*', '')).toBe(state.text.replaceAll('*', ''));
      },
    ),
    { numRuns: 2_000 },
  );
});
