import { readFileSync } from 'node:fs';

import listedLicenses from '../../mobile/screens/about/licenses.json';
import { listFiles } from '../listFiles';
import { type Check, compareWithAllowList } from './check';
import { findCommandProblems } from './commandProblems';
import { findSwiftErrorLines } from './swiftSyntax';

export function createSwiftCheck(directory: string): Check {
  return {
    name: 'repository: every Swift file parses',
    findProblems: () =>
      listFiles(directory, '.swift').flatMap((path) =>
        findSwiftErrorLines(readFileSync(path, 'utf8')).map(
          (lineNumber) => `Syntax error at ${path}:${lineNumber}`,
        ),
      ),
  };
}

function formatLicenses(licenses: Record<string, string>): string[] {
  return Object.entries(licenses).map(([name, license]) => `${name} (${license})`);
}

export function createLicenseCheck(bundledLicenses: Record<string, string>): Check {
  return {
    name: 'repository: About lists the bundled packages (`npm run licenses` updates it)',
    findProblems: () =>
      compareWithAllowList(formatLicenses(listedLicenses), formatLicenses(bundledLicenses)),
  };
}

export function createUnusedCodeCheck(): Check {
  return {
    name: 'repository: no unused dependency, file or export (knip)',
    findProblems: () =>
      findCommandProblems(process.execPath, ['node_modules/knip/bin/knip.js', '--no-progress']),
  };
}
