import de from '../../../mobile/locales/de.json';
import { LANGUAGE_CODES } from '../../../src/language/languages';
import withLocalizedPrompts from '../withLocalizedPrompts';

it('localises the iOS app in every language', () => {
  expect(Object.keys(withLocalizedPrompts({}).locales).sort()).toEqual([...LANGUAGE_CODES].sort());
});

it('maps each permission prompt to its Info.plist key', () => {
  expect(withLocalizedPrompts({}).locales.de.ios).toEqual({
    NSCameraUsageDescription: de.systemPrompts.camera,
    NSFaceIDUsageDescription: de.systemPrompts.faceId,
    NSLocalNetworkUsageDescription: de.systemPrompts.localNetwork,
    NSPhotoLibraryUsageDescription: de.systemPrompts.photos,
  });
});
