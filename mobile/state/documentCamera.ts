import type { Ref } from 'react';

import type { Camera } from '../../src/ports/photos';

/** The props of the device's live camera view, which takes the full width of its parent. */
export interface DocumentCameraProps {
  ref: Ref<Camera>;
  /** Width divided by height, of the view and of the photos that it captures. */
  aspectRatio: number;
  onReady: () => void;
  onError: () => void;
}
