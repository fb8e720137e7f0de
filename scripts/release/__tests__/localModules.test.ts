import { findLinkingProblems } from '../localModules';

const MODULE = {
  name: 'clip',
  typeScriptSource: "requireNativeModule<ClipModule>('Clip');",
  nativeSources: ['package app.clip\nclass ClipModule : Module() {\n  Name("Clip")\n}'],
  registeredClasses: ['app.clip.ClipModule'],
};

const findProblems = (overrides) => findLinkingProblems([{ ...MODULE, ...overrides }]);

it('accepts a linked Kotlin module', () => {
  expect(findProblems({})).toEqual([]);
});

it('accepts a linked Swift module', () => {
  const nativeSources = ['public class ClipModule: Module {\n  Name("Clip")\n}'];

  expect(findProblems({ nativeSources, registeredClasses: ['ClipModule'] })).toEqual([]);
});

it('rejects a registered class that is declared in another package', () => {
  expect(findProblems({ registeredClasses: ['app.other.ClipModule'] })).toContain(
    'clip: class app.other.ClipModule is registered but not declared',
  );
});

it('rejects a module that autolinking does not list', () => {
  expect(findProblems({ registeredClasses: [] })).toEqual([
    'clip: class app.clip.ClipModule is declared but not linked',
  ]);
});

it('rejects a required module that this platform lacks', () => {
  expect(findProblems({ nativeSources: [], registeredClasses: [] })).toEqual([
    'clip: index.ts requires Clip, which no native module defines',
  ]);
});

it('rejects a misspelt optional module', () => {
  expect(findProblems({ typeScriptSource: "requireOptionalNativeModule<Clip>('Clips')" })).toEqual([
    'clip: index.ts never requires the native module Clip',
  ]);
});
