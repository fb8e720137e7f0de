import { listComponentClasses, mergePermissions } from './androidManifests';
import { type Check, compareWithAllowList, findMissing } from './check';
import { findLinkingProblems } from './localModules';
import type { AndroidProject } from './nativeProjects';

interface Requirements {
  backupAttributes: Record<string, string>;
  /** docs/release.md gives the reason for each. */
  permissions: string[];
  componentClasses: string[];
}

/** The data layer connects only a phone app and a watch app that have the same id. */
const APPLICATION_ID = 'app.latchbook';

const REQUIREMENTS: Record<'android' | 'wear', Requirements> = {
  android: {
    backupAttributes: {
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/latchbook_data_extraction_rules',
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ],
    componentClasses: [
      'app.latchbook.privacy.ClearClipboardJobService',
      'app.latchbook.shortcuts.ShortcutTileService',
      'app.latchbook.shortcuts.ShortcutWidgetProvider',
      'app.latchbook.watchlink.WatchRequestService',
    ],
  },
  wear: {
    backupAttributes: { 'android:allowBackup': 'false' },
    permissions: ['android.permission.VIBRATE'],
    componentClasses: ['app.latchbook.phonelink.OutboxService'],
  },
};

function findAttributeProblems({ manifest }: AndroidProject, expected: Record<string, string>) {
  const attributes = manifest.application?.[0]?.$;
  return Object.entries(expected)
    .filter(([name, value]) => attributes?.[name] !== value)
    .map(([name, value]) => `${name} must be ${value}, received ${attributes?.[name]}`);
}

export function createAndroidChecks(target: 'android' | 'wear', project: AndroidProject): Check[] {
  const { backupAttributes, permissions, componentClasses } = REQUIREMENTS[target];
  const { buildScript, manifest, libraryManifests, localModules } = project;
  return [
    {
      name: `${target}: OS backup is off`,
      findProblems: () => findAttributeProblems(project, backupAttributes),
    },
    {
      name: `${target}: permissions, with those of linked libraries, equal the allow-list`,
      findProblems: () =>
        compareWithAllowList(mergePermissions(manifest, libraryManifests), permissions),
    },
    {
      name: `${target}: local modules are linked, with class and module names that exist`,
      findProblems: () => findLinkingProblems(localModules),
    },
    {
      name: `${target}: the manifests register the app's services and receivers`,
      findProblems: () =>
        findMissing(libraryManifests.flatMap(listComponentClasses), componentClasses),
    },
    {
      name: `${target}: the application id is ${APPLICATION_ID}`,
      findProblems: () => findMissing(buildScript, [`applicationId '${APPLICATION_ID}'`]),
    },
  ];
}
