import { createBundleChecks } from '../bundleChecks';
import { createHermesCheck } from '../hermesCheck';
import { listProblems, writeTemporaryFile } from './support';

const PHONE_BUNDLE = {
  code: 'const n={memoryKiB:65536,passCount:3,parallelism:1};f({memoryKiB:t})',
  sourcePaths: ['/mobile/index.ts', '/node_modules/library/test/index.js'],
};
const WEAR_BUNDLE = { sourcePaths: ['/wear/index.ts'] };

function listAndroidProblems(overrides) {
  const android = { ...PHONE_BUNDLE, ...overrides };
  return listProblems(createBundleChecks({ ios: PHONE_BUNDLE, android, wear: WEAR_BUNDLE }));
}

it('accepts production bundles', () => {
  expect(listAndroidProblems({})).toEqual([]);
});

it.each([
  '/dev/fakes/fakeBilling.ts',
  '/test/support/testDevice.ts',
  '/scripts/bench/index.ts',
  '/wear/__tests__/fixtures.ts',
])('rejects a bundle that contains %s', (path) => {
  expect(listAndroidProblems({ sourcePaths: ['/mobile/index.ts', path] })).toEqual([
    `Bundled: ${path}`,
  ]);
});

it('rejects a bundle without the production entry', () => {
  expect(listAndroidProblems({ sourcePaths: [] })).toEqual(['Missing: /mobile/index.ts']);
});

it('rejects lowered KDF parameters', () => {
  expect(listAndroidProblems({ code: '{memoryKiB:65536,passCount:1,parallelism:1}' })).toEqual([
    'Not allowed: passCount:1',
    'Missing: passCount:3',
  ]);
});

it('rejects cheap KDF parameters beside the full ones', () => {
  expect(listAndroidProblems({ code: `${PHONE_BUNDLE.code};({...n,memoryKiB:8})` })).toEqual([
    'Not allowed: memoryKiB:8',
  ]);
});

const describeWithCompiler = createHermesCheck('ios', '').skipReason ? describe.skip : describe;

describeWithCompiler('Hermes check', () => {
  function findCompilerProblems(code) {
    return createHermesCheck('ios', writeTemporaryFile('index.js', code).path).findProblems();
  }

  it('accepts code that compiles', () => {
    expect(findCompilerProblems('print(/\\p{L}/u);')).toEqual([]);
  });

  it('rejects a regular expression that Hermes cannot compile', () => {
    expect(findCompilerProblems('print(/\\p{Unknown}/u);')).toContainEqual(
      expect.stringContaining('Invalid regular expression'),
    );
  });
});
