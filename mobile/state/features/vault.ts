import type { ComponentType } from 'react';

import type { PhotoLibrary } from '../../../src/ports/photos';
import type { DocumentCameraProps } from '../documentCamera';

export interface VaultAdapters {
  photoLibrary?: PhotoLibrary;
  DocumentCamera?: ComponentType<DocumentCameraProps>;
}
