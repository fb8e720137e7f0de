import type { SummaryOf } from '../../../../src/records/record';
import { useSummaries } from '../../../hooks/useSummaries';

/** Undefined for a deleted folder. Its notes keep its id, so restoring it brings them back. */
export function useFolder(folderId: string | null): SummaryOf<'folder'> | undefined {
  return useSummaries('folder').find(({ id }) => id === folderId);
}
