import type { PhotoLibrary } from '../../src/ports/photos';
import { getStoredPhotoSize, JPEG_QUALITY, type Size } from '../../src/vault/photoFormat';

function pickImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Only pixels pass through the canvas, so the JPEG has none of the source's metadata. */
export async function encodeJpeg(image: CanvasImageSource & Size): Promise<Uint8Array> {
  const { width, height } = getStoredPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width} x ${height}`);
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await pickImageFile();
    if (!file) return { status: 'cancelled' };
    const bitmap = await createImageBitmap(file).catch(() => null);
    if (!bitmap) return { status: 'unreadable' };
    return { status: 'encoded', jpegBytes: await encodeJpeg(bitmap).finally(() => bitmap.close()) };
  },
};
