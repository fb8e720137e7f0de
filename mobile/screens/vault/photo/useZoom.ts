import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { applyZoomChange, INITIAL_ZOOM, type ZoomChange } from '../../../../src/vault/zoom';

const DOUBLE_TAP_FACTOR = 3;

/** Pinch, drag and double tap, for an image fitted to the view that reports to `measureViewport`. */
export function useZoom(imageAspectRatio: number) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(INITIAL_ZOOM);

  function changeZoom(change: ZoomChange) {
    setZoom((currentZoom) => applyZoomChange(currentZoom, change, viewport, imageAspectRatio));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom({ scaleChange }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => changeZoom({ changeX, changeY }));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(10)
    .onStart(() =>
      zoom.scale > 1 ? setZoom(INITIAL_ZOOM) : changeZoom({ scaleChange: DOUBLE_TAP_FACTOR }),
    );

  return {
    zoom,
    changeZoom,
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    measureViewport: (event: LayoutChangeEvent) => setViewport(event.nativeEvent.layout),
  };
}
