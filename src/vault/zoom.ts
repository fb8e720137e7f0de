import { getCenteredRectangle, type Size } from './photoFormat';

export const MAX_ZOOM_SCALE = 6;
export const INITIAL_ZOOM = { scale: 1, translateX: 0, translateY: 0 };

type Zoom = typeof INITIAL_ZOOM;

export interface ZoomChange {
  scaleChange?: number;
  changeX?: number;
  changeY?: number;
}

function clampValue(value: number, minValue: number, maxValue: number): number {
  return Math.min(Math.max(value, minValue), maxValue);
}

/** Scales an image that fits the viewport at scale 1, and pans it no further than its edges. */
export function applyZoomChange(
  zoom: Zoom,
  { scaleChange = 1, changeX = 0, changeY = 0 }: ZoomChange,
  viewport: Size,
  imageAspectRatio: number,
): Zoom {
  const scale = clampValue(zoom.scale * scaleChange, 1, MAX_ZOOM_SCALE);
  const fittedImage = getCenteredRectangle(viewport, imageAspectRatio);
  function getOffset(offset: number, change: number, axis: keyof Size) {
    const maxOffset = Math.max(0, (fittedImage[axis] * scale - viewport[axis]) / 2);
    return clampValue((offset * scale) / zoom.scale + change, -maxOffset, maxOffset);
  }
  return {
    scale,
    translateX: getOffset(zoom.translateX, changeX, 'width'),
    translateY: getOffset(zoom.translateY, changeY, 'height'),
  };
}
