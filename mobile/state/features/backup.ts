import type { ComponentType } from 'react';

import type { BackupFiles } from '../../../src/ports/backupFiles';
import type { QrScannerProps } from '../../../src/ports/qrScanner';
import type { Transport } from '../../../src/ports/transport';

export interface BackupAdapters {
  backupFiles: BackupFiles;
  transport?: Transport;
  QrScanner?: ComponentType<QrScannerProps>;
}
