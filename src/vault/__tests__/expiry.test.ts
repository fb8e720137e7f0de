import { execFileSync } from 'node:child_process';

import { getCardExpiryStatus, getCardReminderTime, getDocumentExpiryStatus } from '../expiry';
import { insertExpirySlash, parseExpiryText } from '../expiryText';

/** Jest cannot change the time zone of its own process. */
function getReminderTimeInZone(expiryMonth: string, timeZone: string) {
  const modulePath = JSON.stringify(require.resolve('../expiry'));
  const expression = `require(${modulePath}).getCardReminderTime('${expiryMonth}').toISOString()`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', expression], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

it.each([
  ['an ordinary month', '2027-04', new Date(2027, 2, 25, 9)],
  ['a year boundary', '2028-01', new Date(2027, 11, 25, 9)],
  ['a common February', '2027-03', new Date(2027, 1, 22, 9)],
  ['a leap February', '2028-03', new Date(2028, 1, 23, 9)],
])('computes the reminder time across %s', (_, expiryMonth, expected) => {
  expect(getCardReminderTime(expiryMonth)).toEqual(expected);
});

it.each([
  ['starts', '2027-04', '2027-03-25T08:00:00.000Z'],
  ['ends', '2027-11', '2027-10-25T07:00:00.000Z'],
  ['starts on the reminder day', '2029-04', '2029-03-25T07:00:00.000Z'],
])('keeps the reminder at 09:00 when daylight saving %s', (_, expiryMonth, expected) => {
  expect(getReminderTimeInZone(expiryMonth, 'Europe/Berlin')).toBe(expected);
});

it.each([
  ['2027-03-24', 'valid'],
  ['2027-03-25', 'expiresSoon'],
  ['2027-04-30', 'expiresSoon'],
  ['2027-05-01', 'expired'],
])('on %s, a card of April 2027 is %s', (today, expected) => {
  expect(getCardExpiryStatus('2027-04', today)).toBe(expected);
});

it.each([
  [null, 'valid'],
  ['2027-04-02', 'valid'],
  ['2027-04-01', 'expiresSoon'],
  ['2027-01-01', 'expiresSoon'],
  ['2026-12-31', 'expired'],
])('on 1 January 2027, a document that expires on %s is %s', (expiryDate, expected) => {
  expect(getDocumentExpiryStatus(expiryDate, '2027-01-01')).toBe(expected);
});

it.each([
  '09/29',
  '0929',
  '9/29',
  ' 09 / 29 ',
  '09-29',
  '09.2029',
  '092029',
  '٠٩/٢٩',
  '０９／２９',
])('parses the expiry %j', (text) => {
  expect(parseExpiryText(text)).toBe('2029-09');
});

it.each(['', '13/29', '00/29', '129', '09/2', '09/202', '09/1999', 'Sep 29'])(
  'refuses the expiry %j',
  (text) => {
    expect(parseExpiryText(text)).toBeNull();
  },
);

it.each([
  ['09', '09'],
  ['092', '09/2'],
  ['92', '9/2'],
  ['12', '12'],
  ['09/', '09/'],
])('shows the typed expiry %j as %j', (text, expected) => {
  expect(insertExpirySlash(text)).toBe(expected);
});
