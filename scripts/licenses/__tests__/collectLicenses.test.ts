import { collectLicenses } from '../collectLicenses';

it('lists each package once, by sorted name', () => {
  const licenses = collectLicenses([
    '/node_modules/react/index.js',
    '/node_modules/react/jsx-runtime.js',
    '/node_modules/@noble/hashes/utils.js',
  ]);

  expect(Object.entries(licenses)).toEqual([
    ['@noble/hashes', 'MIT'],
    ['react', 'MIT'],
  ]);
});

it("reads a worker's relative source path", () => {
  expect(collectLicenses(['../../node_modules/comlink/src/comlink.ts'])).toEqual({
    comlink: 'Apache-2.0',
  });
});

it("omits the app's own files", () => {
  expect(collectLicenses(['/mobile/index.ts', '__prelude__'])).toEqual({});
});

it('throws for a nested package that the lockfile lacks', () => {
  expect(() => collectLicenses(['/node_modules/react/node_modules/zod/index.js'])).toThrow(
    'package-lock.json has no license for node_modules/react/node_modules/zod',
  );
});
