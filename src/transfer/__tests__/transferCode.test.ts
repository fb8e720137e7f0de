import fc from 'fast-check';

import { decodeTransferCode, encodeTransferCode, isLocalHost } from '../transferCode';

const CODE = { host: '192.168.1.20', port: 50_000, key: new Uint8Array(32).fill(1) };
const CODE_TEXT = encodeTransferCode(CODE);

it('round-trips any port and key', () => {
  const keyArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 });
  fc.assert(
    fc.property(fc.nat(65_535), keyArbitrary, (port, key) => {
      const code = { host: '10.0.255.7', port, key };

      expect(decodeTransferCode(encodeTransferCode(code))).toEqual({ status: 'valid', code });
    }),
  );
});

it.each([
  ['lower case', CODE_TEXT.toLowerCase()],
  ['spaces, hyphens and line breaks', CODE_TEXT.replace(/.{4}/g, '$& -\n')],
  ['O for 0 and l for 1', CODE_TEXT.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['Arabic-Indic and full-width digits', CODE_TEXT.replaceAll('0', '٠').replaceAll('4', '４')],
])('accepts a code typed with %s', (_, text) => {
  expect(decodeTransferCode(text)).toEqual({ status: 'valid', code: CODE });
});

it('counts the characters of an incomplete code', () => {
  expect(decodeTransferCode('ABCD EF')).toEqual({ status: 'wrongLength', length: 6 });
});

it.each(['Z', 'U', '?'])('refuses a code with %s in place of another character', (character) => {
  const text = CODE_TEXT.slice(0, 30) + character + CODE_TEXT.slice(31);

  expect(decodeTransferCode(text)).toEqual({ status: 'mistyped' });
});

it('refuses a code for an address outside the local network', () => {
  const text = encodeTransferCode({ ...CODE, host: '203.0.113.5' });

  expect(decodeTransferCode(text)).toEqual({ status: 'notLocal' });
});

it.each([
  ['10.0.0.1', true],
  ['172.16.0.1', true],
  ['172.31.255.254', true],
  ['192.168.0.1', true],
  ['172.15.0.1', false],
  ['172.32.0.1', false],
  ['192.169.0.1', false],
  ['100.64.0.1', false],
  ['127.0.0.1', false],
  ['0.0.0.0', false],
  ['10.0.0.1.example.com', false],
])('isLocalHost(%s) is %s', (host, expected) => {
  expect(isLocalHost(host)).toBe(expected);
});
