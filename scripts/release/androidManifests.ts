import { basename, join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listFiles } from '../listFiles';

export type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const RELEASE_SOURCE_SETS = ['src/main', 'src/release'];

export async function readManifest(path: string): Promise<Manifest> {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

/** Returns the manifests that the Gradle module in `directory` adds to a release build. */
export function readLibraryManifests(directory: string): Promise<Manifest[]> {
  const paths = RELEASE_SOURCE_SETS.flatMap((name) => listFiles(join(directory, name), '.xml'));
  // Some libraries choose between AndroidManifest.xml and AndroidManifestNew.xml at build time.
  return Promise.all(
    paths.filter((path) => basename(path).startsWith('AndroidManifest')).map(readManifest),
  );
}

function listPermissionAttributes(manifest: Manifest) {
  const elements = [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []];
  return elements.flat().map((element) => element.$);
}

/** Follows Gradle's manifest merger: the union of all permissions, less those the app removes. */
export function mergePermissions(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const names = new Set(
    [appManifest, ...libraryManifests]
      .flatMap(listPermissionAttributes)
      .map((attributes) => attributes['android:name']),
  );
  for (const attributes of listPermissionAttributes(appManifest))
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  return [...names];
}

export function listComponentClasses(manifest: Manifest): string[] {
  return (manifest.application ?? [])
    .flatMap(({ activity = [], receiver = [], service = [] }) => [
      ...activity,
      ...receiver,
      ...service,
    ])
    .map((component) => component.$['android:name']);
}
