import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'mobile/assets', 'native', 'wear'];

function assertContains(subject: string, text: string, expectedStrings: string[]): void {
  const missingStrings = expectedStrings.filter((expected) => !text.includes(expected));
  if (missingStrings.length > 0) throw new Error(`${subject} lacks ${missingStrings.join(', ')}`);
}

function assertFileContains(path: string, expectedStrings: string[]): void {
  assertContains(path, readFileSync(path, 'utf8'), expectedStrings);
}

/** Gradle and CocoaPods build, and merge the manifests of, the modules that this command lists. */
function assertModulesLinked(projectDirectory: string, platform: string, classNames: string[]) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  assertContains(`Autolinking for ${platform} in ${projectDirectory}`, output, classNames);
}

function checkPhoneProjects(): void {
  runExpo(['prebuild', '--no-install']);
  assertFileContains('ios/Latchbook.xcodeproj/project.pbxproj', [
    'LatchbookWatch.app in Embed Watch Content',
    'LatchbookWidget.appex in Embed Foundation Extensions',
    '_shared/OpenShortcutIntent.swift',
  ]);
  assertFileContains('ios/Latchbook/Latchbook.entitlements', ['group.app.latchbook']);
  assertFileContains('native/targets/widget/LatchbookWidgetBundle.swift', [
    'ShortcutWidget()',
    'ShortcutControl()',
  ]);
  assertModulesLinked('.', 'apple', ['WatchLinkModule', 'WatchLinkSubscriber', 'ShortcutsModule']);
  console.log('ios: the project has the watch app, the widget and the control');

  assertModulesLinked('.', 'android', ['WatchLinkModule', 'ShortcutsModule']);
  assertFileContains('native/modules/shortcuts/android/src/main/AndroidManifest.xml', [
    'ShortcutWidgetProvider',
    'ShortcutTileService',
  ]);
  console.log('android: the project links the watch link, the widget and the tile');
}

function checkWearProject(): void {
  runExpo(['prebuild', '--no-install', '--clean', '--platform', 'android'], 'wear');
  // The data layer connects only apps that have the same application id.
  for (const path of ['android/app/build.gradle', 'wear/android/app/build.gradle'])
    assertFileContains(path, ["applicationId 'app.latchbook'"]);
  assertModulesLinked('wear', 'android', ['PhoneLinkModule']);
  console.log('wear: the project links the phone link');
}

// Prebuild edits package.json and writes into native/targets, so it runs on a copy.
const copyDirectory = mkdtempSync(join(tmpdir(), 'latchbook-prebuild-'));
try {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(copyDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copyDirectory, 'node_modules'), 'junction');
  process.chdir(copyDirectory);
  checkPhoneProjects();
  checkWearProject();
} finally {
  process.chdir(tmpdir());
  rmSync(copyDirectory, { recursive: true });
}
