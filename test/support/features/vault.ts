import { createFakeCamera, type FakeCameraOptions } from '../../../dev/fakes/fakeCamera';
import { FakeNotifications } from '../../../dev/fakes/fakeNotifications';
import { FakePhotoLibrary, TEST_JPEG_BYTES } from '../../fakes/fakePhotoLibrary';
import type { CoreTestDevice } from '../testDevice';

export function createTestVaultAdapters({ lifecycle }: CoreTestDevice) {
  const camera: FakeCameraOptions = {
    outcome: 'success',
    getJpegBytes: async () => TEST_JPEG_BYTES,
  };
  return {
    camera,
    DocumentCamera: createFakeCamera(camera),
    notifications: new FakeNotifications(),
    photoLibrary: new FakePhotoLibrary(lifecycle),
  };
}
