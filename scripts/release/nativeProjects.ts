import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';

import { runExpo } from '../expoCli';
import { listFiles } from '../listFiles';
import { type Manifest, readLibraryManifests, readManifest } from './androidManifests';
import { resolveAndroidLibraries, resolveAppleClasses } from './autolinking';
import { type LocalModule, readLocalModules } from './localModules';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'mobile', 'native', 'wear'];

type PropertyList = Record<string, unknown>;

export interface IosProject {
  xcodeProject: string;
  infoPlist: PropertyList;
  /** One for each target that has entitlements. */
  entitlementLists: PropertyList[];
  widgetBundleSource: string;
  localModules: LocalModule[];
}

export interface AndroidProject {
  buildScript: string;
  manifest: Manifest;
  libraryManifests: Manifest[];
  localModules: LocalModule[];
}

function readPropertyList(path: string): PropertyList {
  return plist.parse(readFileSync(path, 'utf8')) as PropertyList;
}

async function readIosProject(directory: string): Promise<IosProject> {
  const readText = (path: string) => readFileSync(join(directory, path), 'utf8');
  const linkedClasses = resolveAppleClasses(directory);
  return {
    xcodeProject: readText('ios/Latchbook.xcodeproj/project.pbxproj'),
    infoPlist: readPropertyList(join(directory, 'ios/Latchbook/Info.plist')),
    entitlementLists: listFiles(join(directory, 'ios'), '.entitlements').map(readPropertyList),
    widgetBundleSource: readText('native/targets/widget/LatchbookWidgetBundle.swift'),
    localModules: await readLocalModules(join(directory, 'native/modules'), 'ios', linkedClasses),
  };
}

async function readAndroidProject(directory: string, modulesPath: string): Promise<AndroidProject> {
  const { directories, linkedClasses } = resolveAndroidLibraries(directory);
  return {
    buildScript: readFileSync(join(directory, 'android/app/build.gradle'), 'utf8'),
    manifest: await readManifest(join(directory, 'android/app/src/main/AndroidManifest.xml')),
    libraryManifests: (await Promise.all(directories.map(readLibraryManifests))).flat(),
    localModules: await readLocalModules(join(directory, modulesPath), 'android', linkedClasses),
  };
}

/** Prebuild would overwrite a developer's ios/ and android/, so it runs on a temporary copy. */
export async function generateNativeProjects() {
  const directory = mkdtempSync(join(tmpdir(), 'latchbook-prebuild-'));
  const wearDirectory = join(directory, 'wear');
  try {
    for (const path of PREBUILD_INPUTS) cpSync(path, join(directory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], directory);
    runExpo(['prebuild', '--no-install', '--clean', '--platform', 'android'], wearDirectory);
    return {
      ios: await readIosProject(directory),
      android: await readAndroidProject(directory, 'native/modules'),
      wear: await readAndroidProject(wearDirectory, 'modules'),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
