import type { Check } from './check';
import { findCommandProblems } from './commandProblems';

/** The builds in the hermes-compiler package, which React Native installs. */
const COMPILER_PATHS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export function createHermesCheck(target: string, codePath: string): Check {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATHS[host];
  return {
    name: `${target}: the bundle compiles to Hermes bytecode`,
    skipReason: compilerPath ? undefined : `hermesc has no build for ${host}`,
    findProblems: () =>
      findCommandProblems(`node_modules/hermes-compiler/hermesc/${compilerPath}`, [
        '-emit-binary',
        '-O0',
        '-w',
        `-out=${codePath}.hbc`,
        codePath,
      ]),
  };
}
