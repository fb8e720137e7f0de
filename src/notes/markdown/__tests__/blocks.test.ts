import fc from 'fast-check';

import { parseBlocks, toPlainText } from '../blocks';
import { parseSpans } from '../emphasis';

it('gives each line its own type', () => {
  const blocks = parseBlocks('## Plan\n> Calm\nplain\n- [x] hat\n- map\n2. go\n#sea\n---');

  expect(blocks.map(({ type, content }) => `${type}: ${content}`)).toEqual([
    'heading: Plan',
    'quote: Calm',
    'paragraph: plain',
    'checkbox: hat',
    'bullet: map',
    'numbered: go',
    'paragraph: #sea',
    'paragraph: ---',
  ]);
});

it('reads nested emphasis', () => {
  expect(parseSpans('a **b *c***')).toEqual([
    { text: 'a ', isBold: false, isItalic: false },
    { text: 'b ', isBold: true, isItalic: false },
    { text: 'c', isBold: true, isItalic: true },
  ]);
});

it.each([
  '<script>alert(1)</script> &amp; <img src="https://example.com/a_b.png">',
  '![photo](https://example.com/a_b.png)',
  '[home]: https://example.com',
  '¯\\_(ツ)_/¯ snake_case_name',
  '👩‍👩‍👧 مرحبا שלום',
])('keeps %s as typed', (line) => {
  expect(toPlainText(parseBlocks(`${line} **end**`))).toBe(`${line} end`);
});

it('drops no character other than an emphasis marker', () => {
  const unit = fc.constantFrom(...'a *_\\`[]()<>!&\t\r🌊', '**', '<b>', '&amp;');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (line) => {
      const text = parseSpans(line)
        .map((span) => span.text)
        .join('');

      expect(text.replace(/[*_]/g, '')).toBe(line.replace(/[*_]/g, ''));
    }),
    { numRuns: 2_000 },
  );
});

it.each(['*a ', '*_', '[', '![a](', 'a', '🌊', 'a🌊'])(
  'splits 200,000 characters of "%s" into bounded blocks without loss',
  (unit) => {
    const body = unit.repeat(200_000 / unit.length);

    const texts = parseBlocks(body).map((block) => toPlainText([block]));

    expect(texts.join('')).toBe(body);
    expect(texts.every((text) => text.length <= 4_000 && text.isWellFormed())).toBe(true);
  },
);
