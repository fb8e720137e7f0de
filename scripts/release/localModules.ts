import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listFiles } from '../listFiles';
import { listComponentClasses, readLibraryManifests } from './androidManifests';
import type { LinkedClasses } from './autolinking';

/** One platform's half of a module in native/modules or wear/modules. */
export interface LocalModule {
  name: string;
  typeScriptSource: string;
  /** The text of each Swift or Kotlin file. */
  nativeSources: string[];
  /** The classes that autolinking or the module's Android manifest instantiates by name. */
  registeredClasses: string[];
}

const ANY_CLASS = /\bclass (\w+)/g;
const LINKABLE_CLASS = /\bclass (\w+) ?: (?:Module|Package|ExpoAppDelegateSubscriber)\b/g;
const DEFINED_NAME = /^\s*Name\("(\w+)"\)/gm;
const REQUIRED_NAME = /requireNativeModule<\w+>\('(\w+)'\)/g;

export function readLocalModules(
  modulesDirectory: string,
  platform: 'ios' | 'android',
  linkedClasses: LinkedClasses,
): Promise<LocalModule[]> {
  async function readModule(name: string): Promise<LocalModule> {
    const platformDirectory = join(modulesDirectory, name, platform);
    const sourcePaths = listFiles(platformDirectory, platform === 'ios' ? '.swift' : '.kt');
    const manifests = await readLibraryManifests(platformDirectory);
    return {
      name,
      typeScriptSource: readFileSync(join(modulesDirectory, name, 'index.ts'), 'utf8'),
      nativeSources: sourcePaths.map((path) => readFileSync(path, 'utf8')),
      registeredClasses: [
        ...(linkedClasses[name] ?? []),
        ...manifests.flatMap(listComponentClasses),
      ],
    };
  }
  const entries = readdirSync(modulesDirectory, { withFileTypes: true });
  return Promise.all(
    entries.filter((entry) => entry.isDirectory()).map((entry) => readModule(entry.name)),
  );
}

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].flatMap((match) => match.slice(1));
}

/** A Kotlin class is qualified by its package. */
function listClasses(sources: string[], pattern: RegExp): string[] {
  return sources.flatMap((source) => {
    const packageName = /^package ([\w.]+)/m.exec(source)?.[1];
    const prefix = packageName ? `${packageName}.` : '';
    return listCaptures(source, pattern).map((className) => prefix + className);
  });
}

function findClassProblems({ nativeSources, registeredClasses }: LocalModule): string[] {
  const declaredClasses = listClasses(nativeSources, ANY_CLASS);
  return [
    ...registeredClasses
      .filter((className) => !declaredClasses.includes(className))
      .map((className) => `class ${className} is registered but not declared`),
    ...listClasses(nativeSources, LINKABLE_CLASS)
      .filter((className) => !registeredClasses.includes(className))
      .map((className) => `class ${className} is declared but not linked`),
  ];
}

function findNameProblems({ nativeSources, typeScriptSource }: LocalModule): string[] {
  const definedNames = nativeSources.flatMap((source) => listCaptures(source, DEFINED_NAME));
  return [
    ...listCaptures(typeScriptSource, REQUIRED_NAME)
      .filter((name) => !definedNames.includes(name))
      .map((name) => `index.ts requires ${name}, which no native module defines`),
    ...definedNames
      .filter((name) => !typeScriptSource.includes(`'${name}'`))
      .map((name) => `index.ts never requires the native module ${name}`),
  ];
}

export function findLinkingProblems(modules: LocalModule[]): string[] {
  return modules.flatMap((module) =>
    [...findClassProblems(module), ...findNameProblems(module)].map(
      (problem) => `${module.name}: ${problem}`,
    ),
  );
}
