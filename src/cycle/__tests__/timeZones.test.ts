import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

function runInTimeZone(timeZone: string, instant: string, periodDates: string[] = []) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'timeZoneProbe.ts'), instant, ...periodDates],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

it.each([
  ['America/New_York', '2027-03-01', '2027-03-29', '2027-04-26'],
  ['America/New_York', '2027-10-15', '2027-11-12', '2027-12-10'],
  // Santiago skips the midnight that starts 5 September 2027.
  ['America/Santiago', '2027-08-08', '2027-09-05', '2027-10-03'],
])(
  'counts 28 days across daylight saving in %s, from %s to %s',
  (timeZone, firstStartDate, lastStartDate, nextStartDate) => {
    const result = runInTimeZone(timeZone, '2027-12-01T12:00Z', [firstStartDate, lastStartDate]);

    expect(result).toMatchObject({
      timeZone,
      estimate: { status: 'estimated', averageLengthDays: 28, nextStartDate },
    });
  },
);

it('shows 1 January logged in Auckland as 1 January in Honolulu', () => {
  const instant = '2026-12-31T20:00Z';
  const loggedDate = runInTimeZone('Pacific/Auckland', instant).today;

  const result = runInTimeZone('Pacific/Honolulu', instant, [loggedDate]);

  expect(result).toMatchObject({ today: '2026-12-31', labels: ['1 January 2027'] });
});
