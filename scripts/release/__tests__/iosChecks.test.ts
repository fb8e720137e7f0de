import { createIosChecks } from '../iosChecks';
import { listProblems } from './support';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.latchbook'] };
const PERMISSIONS = {
  NSCameraUsageDescription: 'Reason',
  NSFaceIDUsageDescription: 'Reason',
  NSLocalNetworkUsageDescription: 'Reason',
  NSPhotoLibraryUsageDescription: 'Reason',
};
const PROJECT = {
  xcodeProject: `LatchbookWatch.app in Embed Watch Content
    LatchbookWidget.appex in Embed Foundation Extensions
    _shared/OpenShortcutIntent.swift`,
  infoPlist: { ...PERMISSIONS, UIApplicationSceneManifest: {} },
  entitlementLists: [APP_GROUP, APP_GROUP],
  widgetBundleSource: 'ShortcutWidget() ShortcutControl()',
  localModules: [
    {
      typeScriptSource: '',
      nativeSources: ['class BackupExclusionModule: Module {}'],
      registeredClasses: ['BackupExclusionModule'],
    },
  ],
};

function listIosProblems(overrides, bundleCode = 'n?.excludeDirectory(u)') {
  return listProblems(createIosChecks({ ...PROJECT, ...overrides }, bundleCode));
}

it('accepts a project that meets every requirement', () => {
  expect(listIosProblems({})).toEqual([]);
});

it('rejects a project without the backup exclusion module', () => {
  expect(listIosProblems({ localModules: [] })).toEqual(['Missing: BackupExclusionModule']);
});

it('rejects a bundle that never calls the backup exclusion', () => {
  expect(listIosProblems({}, '')).toEqual(['Missing: .excludeDirectory(']);
});

it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled'])(
  'rejects %s',
  (key) => {
    expect(listIosProblems({ infoPlist: { ...PROJECT.infoPlist, [key]: true } })).toEqual([
      `Not allowed: ${key}`,
    ]);
  },
);

it('rejects the push entitlement', () => {
  const entitlementLists = [APP_GROUP, { 'aps-environment': 'production' }];

  expect(listIosProblems({ entitlementLists })).toEqual([
    'Not allowed: aps-environment=production',
  ]);
});

it('rejects a project without the scene life cycle', () => {
  expect(listIosProblems({ infoPlist: PERMISSIONS })).toEqual([
    'Missing: UIApplicationSceneManifest',
  ]);
});

it('rejects a project that does not embed the watch app', () => {
  expect(listIosProblems({ xcodeProject: '' })).toContain(
    'Missing: LatchbookWatch.app in Embed Watch Content',
  );
});

it('rejects a widget bundle without the control', () => {
  expect(listIosProblems({ widgetBundleSource: 'ShortcutWidget()' })).toEqual([
    'Missing: ShortcutControl()',
  ]);
});
