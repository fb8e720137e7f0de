import FileLock from 'lucide-react-native/icons/file-lock';
import { type ReactNode, useMemo } from 'react';

import type { ReadableFile } from '../../../src/ports/backupFiles';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { useSizeFormatter } from './useSizeFormatter';

export function FilePanel({ file, action }: { file: ReadableFile; action?: ReactNode }) {
  const formatSize = useSizeFormatter();
  const byteCount = useMemo(() => file.getByteCount(), [file]);
  return (
    <RowPanel>
      <ListRow
        title={file.name}
        subtitle={formatSize(byteCount)}
        maxLineCount={2}
        leading={<IconTile icon={FileLock} color="success" />}
        action={action}
      />
    </RowPanel>
  );
}
