export interface Check {
  name: string;
  /** Returns one message for each violation, so an empty list means that the check passed. */
  findProblems(): string[];
  /** Set when this machine cannot run the check. */
  skipReason?: string;
}

/** Prints one line for each check, with a failed one's problems below it. */
export function runChecks(checks: Check[], printLine: (line: string) => void): boolean {
  let havePassed = true;
  for (const check of checks) {
    if (check.skipReason) {
      printLine(`skip  ${check.name} (${check.skipReason})`);
      continue;
    }
    const problems = check.findProblems();
    printLine(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${check.name}`);
    for (const problem of problems) printLine(`        ${problem}`);
    if (problems.length > 0) havePassed = false;
  }
  return havePassed;
}

export function findMissing(actual: string | string[], expectedValues: string[]): string[] {
  return expectedValues
    .filter((value) => !actual.includes(value))
    .map((value) => `Missing: ${value}`);
}

export function compareWithAllowList(actualValues: string[], allowList: string[]): string[] {
  const extraValues = actualValues.filter((value) => !allowList.includes(value));
  return [
    ...extraValues.map((value) => `Not allowed: ${value}`),
    ...findMissing(actualValues, allowList),
  ];
}
