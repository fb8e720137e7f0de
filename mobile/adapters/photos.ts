import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary, PhotoResult } from '../../src/ports/photos';
import { getStoredPhotoSize, JPEG_QUALITY } from '../../src/vault/photoFormat';

/** The cache directories in which the picker and the manipulator write plaintext images. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteTemporaryImages(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** The manipulator encodes from a bitmap, so the JPEG has none of the source's metadata. */
async function encodeJpeg(context: ImageManipulatorContext): Promise<Uint8Array> {
  const sourceImage = await context.renderAsync();
  const resizedImage = await context.resize(getStoredPhotoSize(sourceImage)).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A full-size bitmap takes tens of megabytes, too much to leave until garbage collection.
  for (const nativeObject of [context, sourceImage, resizedImage]) nativeObject.release();
  return new File(uri).bytes();
}

/** Re-encodes the image that `openImage` yields, or reports `cancelled` when it yields null. */
export async function importPhoto(
  openImage: () => Promise<ImageManipulatorContext | null>,
): Promise<PhotoResult> {
  try {
    const context = await openImage();
    if (!context) return { status: 'cancelled' };
    return { status: 'encoded', jpegBytes: await encodeJpeg(context) };
  } catch {
    return { status: 'unreadable' };
  } finally {
    deleteTemporaryImages();
  }
}

async function openPickedImage(): Promise<ImageManipulatorContext | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ? ImageManipulator.manipulate(assets[0].uri) : null;
}

/** Call it at launch: it also deletes the images that a killed process left behind. */
export function createPhonePhotoLibrary(): PhotoLibrary {
  deleteTemporaryImages();
  return { pickPhoto: () => importPhoto(openPickedImage) };
}
