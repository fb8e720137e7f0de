import { collectBundledLicenses } from '../licenses/bundledLicenses';
import { exportBundles } from '../productionBundles';
import { createAndroidChecks } from './androidChecks';
import { createBundleChecks } from './bundleChecks';
import { runChecks } from './check';
import { createHermesCheck } from './hermesCheck';
import { createIosChecks } from './iosChecks';
import { generateNativeProjects } from './nativeProjects';
import { createLicenseCheck, createSwiftCheck, createUnusedCodeCheck } from './repositoryChecks';

async function checkRelease(): Promise<void> {
  console.log('Building the production bundles and generating the native projects…');
  const bundles = exportBundles();
  const projects = await generateNativeProjects();
  const checks = [
    ...createBundleChecks(bundles),
    ...Object.entries(bundles).map(([target, { codePath }]) => createHermesCheck(target, codePath)),
    ...createIosChecks(projects.ios, bundles.ios.code),
    ...createAndroidChecks('android', projects.android),
    ...createAndroidChecks('wear', projects.wear),
    createSwiftCheck('native'),
    createLicenseCheck(await collectBundledLicenses(bundles)),
    createUnusedCodeCheck(),
  ];
  if (!runChecks(checks, console.log)) process.exitCode = 1;
}

void checkRelease();
