import { useEffect, useImperativeHandle } from 'react';

import type { DocumentCameraProps } from '../../mobile/state/documentCamera';

export const CAMERA_OUTCOMES = ['success', 'captureFailed', 'unavailable'] as const;

export interface FakeCameraOptions {
  /** Read on each use, so it can be changed after the component is created. */
  outcome: (typeof CAMERA_OUTCOMES)[number];
  /** A still image to show in a browser. */
  previewUri?: string;
  getJpegBytes: () => Promise<Uint8Array>;
}

export function createFakeCamera(options: FakeCameraOptions) {
  return function FakeCamera({ ref, aspectRatio, onReady, onError }: DocumentCameraProps) {
    useEffect(
      () => (options.outcome === 'unavailable' ? onError() : onReady()),
      [onError, onReady],
    );
    useImperativeHandle(ref, () => ({
      capturePhoto: async () =>
        options.outcome === 'success'
          ? { status: 'encoded', jpegBytes: await options.getJpegBytes() }
          : { status: 'unreadable' },
    }));
    return options.previewUri && <img alt="" src={options.previewUri} style={{ aspectRatio }} />;
  };
}
