import type { PhotoLibrary, PhotoResult } from '../../src/ports/photos';
import type { FakeLifecycle } from './fakeLifecycle';

export const TEST_JPEG_BYTES = Uint8Array.from(
  Buffer.from('\xff\xd8\xff passport pixels', 'latin1'),
);

/** A system picker that covers the app until `closePicker` is called. */
export class FakePhotoLibrary implements PhotoLibrary {
  private resolvePick?: (result: PhotoResult) => void;

  constructor(private readonly lifecycle: FakeLifecycle) {}

  pickPhoto() {
    this.lifecycle.openSystemUi();
    return new Promise<PhotoResult>((resolve) => (this.resolvePick = resolve));
  }

  /** As on Android, the result arrives just before the app is active again. */
  async closePicker(result: PhotoResult = { status: 'encoded', jpegBytes: TEST_JPEG_BYTES }) {
    this.resolvePick?.(result);
    await Promise.resolve();
    await this.lifecycle.enterForeground();
  }
}
