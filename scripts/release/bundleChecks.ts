import type { Bundle, Bundles } from '../productionBundles';
import { type Check, compareWithAllowList, findMissing } from './check';

const DEVELOPMENT_PATH = /^\/(dev|test|scripts)\/|^\/(?!node_modules\/).*\/__tests__\//;

/** Repeats `KDF_PARAMETERS` on purpose, so that lowering the constant fails the check. */
const FULL_KDF_PARAMETERS = ['memoryKiB:65536', 'passCount:3', 'parallelism:1'];
/** The minifier keeps property names, so this finds each literal parameter set in a bundle. */
const KDF_PARAMETER_LITERAL = /\b(memoryKiB|passCount|parallelism):\d[^,}]*/g;

function createSourceCheck(target: string, { sourcePaths }: Bundle, entryPath: string): Check {
  return {
    name: `${target}: the bundle has its entry, and nothing from dev/ or test/`,
    findProblems: () => [
      ...findMissing(sourcePaths, [entryPath]),
      ...sourcePaths
        .filter((path) => DEVELOPMENT_PATH.test(path))
        .map((path) => `Bundled: ${path}`),
    ],
  };
}

function createKdfCheck(target: string, { code }: Bundle): Check {
  return {
    name: `${target}: the bundle has the full KDF parameters and no others`,
    findProblems: () =>
      compareWithAllowList(code.match(KDF_PARAMETER_LITERAL) ?? [], FULL_KDF_PARAMETERS),
  };
}

export function createBundleChecks({ ios, android, wear }: Bundles): Check[] {
  return [
    createSourceCheck('ios', ios, '/mobile/index.ts'),
    createSourceCheck('android', android, '/mobile/index.ts'),
    createSourceCheck('wear', wear, '/wear/index.ts'),
    // The watch derives no key from a password.
    createKdfCheck('ios', ios),
    createKdfCheck('android', android),
  ];
}
