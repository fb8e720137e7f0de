import { execFileSync } from 'node:child_process';

interface AppleModule {
  packageName: string;
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

interface AndroidModule {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[]; packages: string[] }[];
}

interface ReactNativeLibrary {
  platforms: { android: { sourceDir: string } };
}

/** The classes that the generated module list names, by package or local module name. */
export type LinkedClasses = Record<string, string[]>;

/** Gradle and CocoaPods run the same commands, and build what they list. */
function runAutolinking<Output>(projectDirectory: string, command: string, platform: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  return JSON.parse(output) as Output;
}

function resolveExpoModules<Module>(projectDirectory: string, platform: string): Module[] {
  return runAutolinking<{ modules: Module[] }>(projectDirectory, 'resolve', platform).modules;
}

export function resolveAppleClasses(projectDirectory: string): LinkedClasses {
  return Object.fromEntries(
    resolveExpoModules<AppleModule>(projectDirectory, 'apple').map(
      ({ packageName, modules, appDelegateSubscribers }) => [
        packageName,
        [...modules.map((module) => module.class), ...appDelegateSubscribers],
      ],
    ),
  );
}

export function resolveAndroidLibraries(projectDirectory: string) {
  const { dependencies } = runAutolinking<{ dependencies: Record<string, ReactNativeLibrary> }>(
    projectDirectory,
    'react-native-config',
    'android',
  );
  const directories = Object.values(dependencies).map(
    ({ platforms }) => platforms.android.sourceDir,
  );
  const linkedClasses: LinkedClasses = {};
  const expoModules = resolveExpoModules<AndroidModule>(projectDirectory, 'android');
  for (const { packageName, projects = [] } of expoModules) {
    directories.push(...projects.map((project) => project.sourceDir));
    linkedClasses[packageName] = projects.flatMap(({ modules, packages }) => [
      ...modules.map((module) => module.classifier),
      ...packages,
    ]);
  }
  return { directories, linkedClasses };
}
