import type { RecordContent } from '../../src/records/record';

export function buildCycleDay(
  date: string,
  overrides: Partial<RecordContent<'cycleDay'>> = {},
): RecordContent<'cycleDay'> {
  return { type: 'cycleDay', date, flow: 2, symptoms: [], note: '', ...overrides };
}

export function buildIntimacyEntry(
  overrides: Partial<RecordContent<'intimacy'>> = {},
): RecordContent<'intimacy'> {
  return {
    type: 'intimacy',
    date: '2027-03-14',
    location: 'Home',
    kind: 'Massage',
    note: '',
    ...overrides,
  };
}
