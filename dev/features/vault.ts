import type { Adapters } from '../../mobile/state/adapters';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';
import { CAMERA_OUTCOMES, createFakeCamera, type FakeCameraOptions } from '../fakes/fakeCamera';
import { FakeNotifications } from '../fakes/fakeNotifications';
import { renderSamplePhoto, SAMPLE_FRONT_URI } from '../sample/samplePhotos';

function createDevCamera(menu: DevMenu) {
  const options: FakeCameraOptions = {
    outcome: 'success',
    previewUri: SAMPLE_FRONT_URI,
    getJpegBytes: () => renderSamplePhoto(SAMPLE_FRONT_URI),
  };
  menu.addChoice('Camera result', CAMERA_OUTCOMES, (outcome) => (options.outcome = outcome));
  return createFakeCamera(options);
}

export const createDevVaultAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => Pick<Adapters, 'DocumentCamera' | 'notifications'> = (menu) => ({
  DocumentCamera: createDevCamera(menu),
  notifications: new FakeNotifications(),
});
