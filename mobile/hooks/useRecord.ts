import { useEffect, useState } from 'react';

import type { RecordOf, RecordType } from '../../src/records/record';
import type { ReadResult } from '../../src/storage/recordTransaction';
import { useSession } from '../state/services';
import { useSessionSelector } from '../state/sessionStore';

/** Reads a record into component state, and again after each write. A deleted one is `missing`. */
export function useRecord<Type extends RecordType>(
  type: Type,
  recordId: string,
): ReadResult<RecordOf<Type>> | { status: 'loading' } {
  const { records } = useSession();
  const summary = useSessionSelector(() => records.getSummary(recordId));
  const [lastRead, setLastRead] = useState<{ recordId: string; result: ReadResult } | null>(null);

  useEffect(() => {
    // Reads share one queue, so results arrive in order.
    records.readRecord(recordId).then(
      (result) => setLastRead({ recordId, result }),
      () => setLastRead({ recordId, result: { status: 'damaged' } }),
    );
  }, [records, recordId, summary]);

  if (lastRead?.recordId !== recordId) return { status: 'loading' };
  const { result } = lastRead;
  if (result.status !== 'found') return result;
  if (result.record.type !== type || result.record.deletedAt !== null) return { status: 'missing' };
  return { status: 'found', record: result.record as RecordOf<Type> };
}
