import { useEffect } from 'react';

import type { Session } from '../../../../src/session/session';
import { deleteOrphanedPhotos } from '../../../../src/vault/photoFiles';
import { useSummaries } from '../../../hooks/useSummaries';
import { useSession } from '../../../state/services';

/** After a lock or a failure the files stay encrypted, and the next cleanup deletes them. */
function startCleanup(session: Session): void {
  void Promise.allSettled([deleteOrphanedPhotos(session)]);
}

/** Cleans up after an unlock, and after a document is saved or deleted forever. */
export function usePhotoCleanup(): void {
  const session = useSession();
  const documents = useSummaries('document');
  const deletedItems = useSummaries('deleted');
  useEffect(() => startCleanup(session), [session, documents, deletedItems]);
}

/** Cleans up when a form closes, since discarding a draft changes no list. */
export function usePhotoCleanupOnUnmount(): void {
  const session = useSession();
  useEffect(() => () => startCleanup(session), [session]);
}
