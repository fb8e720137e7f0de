import { XML } from 'expo/config-plugins';

import { createAndroidChecks } from '../androidChecks';
import { listProblems } from './support';

const APPLICATION = '<application android:allowBackup="false"/>';
const VIBRATE = '<uses-permission android:name="android.permission.VIBRATE"/>';
const CAMERA = '<uses-permission android:name="android.permission.CAMERA"/>';
const SERVICE =
  '<application><service android:name="app.latchbook.phonelink.OutboxService"/></application>';

async function parseManifest(content) {
  return (await XML.parseXMLAsync(`<manifest>${content}</manifest>`)).manifest;
}

async function listWearProblems({
  app = APPLICATION,
  libraries = [VIBRATE, SERVICE],
  buildScript = "applicationId 'app.latchbook'",
}) {
  return listProblems(
    createAndroidChecks('wear', {
      buildScript,
      manifest: await parseManifest(app),
      libraryManifests: await Promise.all(libraries.map(parseManifest)),
      localModules: [],
    }),
  );
}

it('accepts a project that meets every requirement', async () => {
  expect(await listWearProblems({})).toEqual([]);
});

it('rejects OS backup', async () => {
  expect(await listWearProblems({ app: '<application android:allowBackup="true"/>' })).toEqual([
    'android:allowBackup must be false, received true',
  ]);
});

it('rejects a permission that only a library requests', async () => {
  expect(await listWearProblems({ libraries: [VIBRATE, SERVICE, CAMERA] })).toEqual([
    'Not allowed: android.permission.CAMERA',
  ]);
});

it("accepts a library's permission that the app removes", async () => {
  const app = `${APPLICATION}<uses-permission android:name="android.permission.CAMERA" tools:node="remove"/>`;

  expect(await listWearProblems({ app, libraries: [VIBRATE, SERVICE, CAMERA] })).toEqual([]);
});

it('rejects a project without a permission that the app needs', async () => {
  expect(await listWearProblems({ libraries: [SERVICE] })).toEqual([
    'Missing: android.permission.VIBRATE',
  ]);
});

it('rejects a project without one of its services', async () => {
  expect(await listWearProblems({ libraries: [VIBRATE] })).toEqual([
    'Missing: app.latchbook.phonelink.OutboxService',
  ]);
});

it('rejects another application id', async () => {
  expect(await listWearProblems({ buildScript: "applicationId 'app.latchbook.wear'" })).toEqual([
    "Missing: applicationId 'app.latchbook'",
  ]);
});
