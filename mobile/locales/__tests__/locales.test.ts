import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGE_CODES } from '../../../src/language/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenStrings(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function readStrings(code: string) {
  return new Map(flattenStrings(JSON.parse(readFileSync(`mobile/locales/${code}.json`, 'utf8'))));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function readSourceCode() {
  return ['mobile', 'wear']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((path) => join(root, path)))
    .filter((path) => /\.tsx?$/.test(path) && !/__tests__|node_modules/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

const english = readStrings('en');

describe.each(LANGUAGE_CODES)('%s', (code) => {
  const strings = readStrings(code);

  it('has every key, in exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...strings.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatches = [...strings].filter(([key, text]) => {
      const englishText = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      // These forms may spell their number out.
      const optionalText = /_(zero|one|two)$/.test(key) ? COUNT_PLACEHOLDER : '';
      return (
        listPlaceholders(text + optionalText).join() !==
        listPlaceholders(englishText + optionalText).join()
      );
    });

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it('shows the count in the Russian "one" form, which also serves 21', () => {
  const uncountedStrings = [...readStrings('ru')].filter(
    ([key, text]) =>
      key.endsWith('_one') &&
      english.get(key.replace(PLURAL_SUFFIX, '_other')).includes(COUNT_PLACEHOLDER) &&
      !text.includes(COUNT_PLACEHOLDER),
  );

  expect(uncountedStrings).toEqual([]);
});

it('starts no Arabic text with something that could set it left to right', () => {
  const misorderedStrings = [...readStrings('ar')].filter(([, text]) =>
    /^[^\u200f\u0621-\u064a]*[a-z].*[\u0621-\u064a]/i.test(text.replace(/{{\w+, number}}/g, '')),
  );

  expect(misorderedStrings).toEqual([]);
});

it('has no fixed digits in Arabic, whose digits depend on the region', () => {
  // A product name and a card's expiry have ASCII digits everywhere.
  const stringsWithDigits = [...readStrings('ar')].filter(([, text]) =>
    /\p{Nd}/u.test(text.replace(/AES-256|iOS 18|09\/29/, '')),
  );

  expect(stringsWithDigits).toEqual([]);
});

it('has no key that the source code does not use', () => {
  const sourceCode = readSourceCode();
  const templatePatterns = [...sourceCode.matchAll(/\bt\([^`()]*`(\w+\..+?)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\${.+?}/g, '\\w+')}$`),
  );
  const isKeyUsed = (key: string) =>
    sourceCode.includes(`'${key}'`) ||
    templatePatterns.some((pattern) => pattern.test(key)) ||
    // The watch and the iOS config plugin each take a whole group.
    /^(watchApp|systemPrompts)\./.test(key);
  const keys = [...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));

  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
