import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expoCli';
import { listFiles } from './listFiles';

export interface Bundle {
  codePath: string;
  code: string;
  /** The path of each module from the repository's root, with a leading slash. */
  sourcePaths: string[];
}

export type Bundles = Record<'ios' | 'android' | 'wear', Bundle>;

/** Returns the sources that the source maps below `outputDirectory` name. */
export function listSourcePaths(outputDirectory: string): string[] {
  return listFiles(outputDirectory, '.js.map').flatMap(
    (path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources,
  );
}

function exportBundle(projectDirectory: string, platform: 'ios' | 'android'): Bundle {
  const outputDirectory = join('dist', platform);
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  runExpo(['export', '--platform', platform, ...options], projectDirectory);

  const codeDirectory = join(projectDirectory, outputDirectory, '_expo/static/js');
  const [codePath] = listFiles(codeDirectory, '.js');
  if (!codePath) throw new Error(`expo export wrote no bundle to ${codeDirectory}`);
  return {
    codePath,
    code: readFileSync(codePath, 'utf8'),
    sourcePaths: listSourcePaths(codeDirectory),
  };
}

export function exportBundles(): Bundles {
  return {
    ios: exportBundle('.', 'ios'),
    android: exportBundle('.', 'android'),
    wear: exportBundle('wear', 'android'),
  };
}
