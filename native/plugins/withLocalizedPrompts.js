const { readdirSync, readFileSync } = require('node:fs');
const { basename, join } = require('node:path');

const LOCALES_DIRECTORY = join(__dirname, '../../mobile/locales');

/** The key in a locale's `systemPrompts`, by Info.plist key. */
const PROMPT_KEYS = {
  NSCameraUsageDescription: 'camera',
  NSFaceIDUsageDescription: 'faceId',
  NSLocalNetworkUsageDescription: 'localNetwork',
  NSPhotoLibraryUsageDescription: 'photos',
};

function readPrompts(fileName) {
  const { systemPrompts } = JSON.parse(readFileSync(join(LOCALES_DIRECTORY, fileName), 'utf8'));
  return Object.fromEntries(
    Object.entries(PROMPT_KEYS).map(([plistKey, promptKey]) => [
      plistKey,
      // Expo writes each value between quotes without escaping it.
      systemPrompts[promptKey].replace(/["\\]/g, '\\$&'),
    ]),
  );
}

/** Gives iOS an InfoPlist.strings for each language. Android words its permission prompts itself. */
module.exports = function withLocalizedPrompts(config) {
  const locales = readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [basename(fileName, '.json'), { ios: readPrompts(fileName) }]);
  return { ...config, locales: Object.fromEntries(locales) };
};
