import { type Check, compareWithAllowList, findMissing } from './check';
import { findLinkingProblems } from './localModules';
import type { IosProject } from './nativeProjects';

const ENTITLEMENTS = ['com.apple.security.application-groups=group.app.latchbook'];

const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** Also matches the keys that let the app run in the background or expose its files. */
const PERMISSION_KEY = /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/;

function listEntitlements({ entitlementLists }: IosProject): string[] {
  return entitlementLists
    .flatMap((entitlements) => Object.entries(entitlements))
    .map(([key, value]) => `${key}=${String(value)}`);
}

export function createIosChecks(project: IosProject, bundleCode: string): Check[] {
  const infoKeys = Object.keys(project.infoPlist);
  const permissionKeys = infoKeys.filter((key) => PERMISSION_KEY.test(key));
  const registeredClasses = project.localModules.flatMap((module) => module.registeredClasses);
  return [
    {
      // iOS has no build setting for this: the app marks its directory at run time.
      name: 'ios: the exclusion from OS backup is linked and called',
      findProblems: () => [
        ...findMissing(registeredClasses, ['BackupExclusionModule']),
        ...findMissing(bundleCode, ['.excludeDirectory(']),
      ],
    },
    {
      name: 'ios: permissions equal the allow-list',
      findProblems: () => compareWithAllowList(permissionKeys, PERMISSION_KEYS),
    },
    {
      name: 'ios: no push entitlement, only the app group',
      findProblems: () => compareWithAllowList(listEntitlements(project), ENTITLEMENTS),
    },
    {
      name: 'ios: the app uses the scene life cycle, which the iOS 27 SDK requires',
      findProblems: () => findMissing(infoKeys, ['UIApplicationSceneManifest']),
    },
    {
      name: 'ios: local modules are linked, with class and module names that exist',
      findProblems: () => findLinkingProblems(project.localModules),
    },
    {
      name: 'ios: the project has the watch app, the widget and the control',
      findProblems: () => [
        ...findMissing(project.xcodeProject, [
          'LatchbookWatch.app in Embed Watch Content',
          'LatchbookWidget.appex in Embed Foundation Extensions',
          '_shared/OpenShortcutIntent.swift',
        ]),
        ...findMissing(project.widgetBundleSource, ['ShortcutWidget()', 'ShortcutControl()']),
      ],
    },
  ];
}
