/** About 600 dpi across an ID card, and 175 dpi across an A4 page. */
const MAX_PHOTO_EDGE_PIXELS = 2_048;

export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** Scales a size down until its longer edge fits the limit. It never scales up. */
export function getStoredPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest centred rectangle of `aspectRatio` (width / height) inside an image. */
export function getCenterCrop(imageSize: Size, aspectRatio: number) {
  const width = Math.min(imageSize.width, Math.round(imageSize.height * aspectRatio));
  const height = Math.min(imageSize.height, Math.round(imageSize.width / aspectRatio));
  return {
    originX: Math.floor((imageSize.width - width) / 2),
    originY: Math.floor((imageSize.height - height) / 2),
    width,
    height,
  };
}
