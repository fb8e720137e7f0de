import { buildDesktop, OUTPUT_DIRECTORY } from '../desktop/buildDesktop';
import { type Bundles, listSourcePaths } from '../productionBundles';
import { collectLicenses } from './collectLicenses';

/** Workbox inlines these in the desktop's service worker, which has no source map. */
const SERVICE_WORKER_PACKAGES = ['core', 'precaching', 'routing', 'strategies'].map(
  (name) => `node_modules/workbox-${name}`,
);

/** Also builds the desktop app, because every app shows the same list. */
export async function collectBundledLicenses(bundles: Bundles): Promise<Record<string, string>> {
  await buildDesktop();
  return collectLicenses([
    ...Object.values(bundles).flatMap((bundle) => bundle.sourcePaths),
    ...listSourcePaths(OUTPUT_DIRECTORY),
    ...SERVICE_WORKER_PACKAGES,
  ]);
}
