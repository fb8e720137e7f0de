import { runChecks } from '../check';
import { findCommandProblems } from '../commandProblems';

const PASSING_CHECK = { name: 'first', findProblems: () => [] };
const FAILING_CHECK = { name: 'second', findProblems: () => ['Missing: value'] };

it('succeeds when no check has a problem', () => {
  expect(runChecks([PASSING_CHECK], jest.fn())).toBe(true);
});

it('fails when any check has a problem', () => {
  expect(runChecks([FAILING_CHECK, PASSING_CHECK], jest.fn())).toBe(false);
});

it('prints one line for each check, and the problems of a failed one', () => {
  const lines = [];

  runChecks([FAILING_CHECK, PASSING_CHECK, { ...FAILING_CHECK, skipReason: 'no tool' }], (line) =>
    lines.push(line),
  );

  expect(lines).toEqual([
    'FAIL  second',
    '        Missing: value',
    'pass  first',
    'skip  second (no tool)',
  ]);
});

it('reports the output of a command that fails', () => {
  const script = 'console.log("Unused exports (1)"); process.exitCode = 1';

  expect(findCommandProblems(process.execPath, ['-e', script])).toEqual([
    'Exit status 1',
    'Unused exports (1)',
  ]);
});

it('ignores the output of a command that succeeds', () => {
  expect(findCommandProblems(process.execPath, ['--version'])).toEqual([]);
});
