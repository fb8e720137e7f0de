import bundledLicenses from '../../../mobile/screens/about/licenses.json';
import { dependencies } from '../../../package.json';
import { collectLicenses } from '../collectLicenses';

it('matches the bundled list, which `npm run licenses` regenerates', () => {
  expect(bundledLicenses).toEqual(collectLicenses());
});

it('includes every direct production dependency', () => {
  expect(Object.keys(collectLicenses())).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

it('includes a transitive dependency', () => {
  expect(collectLicenses().immer).toBe('MIT');
});

it('omits a development dependency', () => {
  expect(collectLicenses()).not.toHaveProperty('fast-check');
});
