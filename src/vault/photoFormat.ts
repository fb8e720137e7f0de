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

/** Returns the largest centred rectangle of `aspectRatio` (width / height) inside `bounds`. */
export function getCenteredRectangle(bounds: Size, aspectRatio: number) {
  const width = Math.min(bounds.width, Math.round(bounds.height * aspectRatio));
  const height = Math.min(bounds.height, Math.round(bounds.width / aspectRatio));
  return {
    originX: Math.floor((bounds.width - width) / 2),
    originY: Math.floor((bounds.height - height) / 2),
    width,
    height,
  };
}
