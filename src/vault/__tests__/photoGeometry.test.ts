import { getCenteredRectangle, getStoredPhotoSize } from '../photoFormat';
import { applyZoomChange, INITIAL_ZOOM } from '../zoom';

const VIEWPORT = { width: 400, height: 800 };

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 20_000, height: 1 },
    { width: 2048, height: 1 },
  ],
])('stores a photo of %j at %j', (size, expected) => {
  expect(getStoredPhotoSize(size)).toEqual(expected);
});

it('centres a landscape rectangle in a portrait image', () => {
  expect(getCenteredRectangle({ width: 3000, height: 4000 }, 4 / 3)).toEqual({
    originX: 0,
    originY: 875,
    width: 3000,
    height: 2250,
  });
});

it.each([
  [0.5, 1],
  [2, 2],
  [100, 6],
])('zooms by %d to a scale of %d', (scaleChange, expected) => {
  expect(applyZoomChange(INITIAL_ZOOM, { scaleChange }, VIEWPORT, 2).scale).toBe(expected);
});

it('pans only as far as the image overflows the viewport', () => {
  const change = { scaleChange: 2, changeX: 999, changeY: 999 };

  expect(applyZoomChange(INITIAL_ZOOM, change, VIEWPORT, 2)).toEqual({
    scale: 2,
    translateX: 200,
    translateY: 0,
  });
});
