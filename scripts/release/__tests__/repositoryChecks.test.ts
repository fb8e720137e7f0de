import listedLicenses from '../../../mobile/screens/about/licenses.json';
import { createLicenseCheck, createSwiftCheck } from '../repositoryChecks';
import { writeTemporaryFile } from './support';

describe('Swift check', () => {
  it('accepts a valid file', () => {
    const { directory } = writeTemporaryFile('Valid.swift', 'let sum = add(1, 2)\n');

    expect(createSwiftCheck(directory).findProblems()).toEqual([]);
  });

  it.each([
    ['a missing token', 'let sum = add(1, 2'],
    ['an unexpected token', 'let sum = 1 }'],
  ])('reports the line of %s', (_, line) => {
    const { directory, path } = writeTemporaryFile('Invalid.swift', `import UIKit\n${line}\n`);

    expect(createSwiftCheck(directory).findProblems()).toEqual([`Syntax error at ${path}:2`]);
  });
});

describe('licence check', () => {
  it('accepts a current list', () => {
    expect(createLicenseCheck(listedLicenses).findProblems()).toEqual([]);
  });

  it('rejects a bundled package that About does not list', () => {
    expect(createLicenseCheck({ ...listedLicenses, added: 'ISC' }).findProblems()).toEqual([
      'Missing: added (ISC)',
    ]);
  });

  it('rejects a listed package that no bundle contains', () => {
    expect(createLicenseCheck({}).findProblems()).toContain('Not allowed: react (MIT)');
  });
});
