import { getTextDirection } from '../textDirection';

it.each([
  ['A walk to عمّان', 'ltr'],
  ['散歩', 'ltr'],
  ['**12** يومًا in Cork', 'rtl'],
  ['שלום', 'rtl'],
  ['١٢:٣٠', null],
  ['', null],
])('gives "%s" the direction %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
