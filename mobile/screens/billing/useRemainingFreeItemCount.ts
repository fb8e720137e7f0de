import { countRemainingFreeItems } from '../../../src/billing/freeLimit';
import { useSessionSelector } from '../../state/sessionStore';

/** Returns null until every summary is loaded. */
export function useRemainingFreeItemCount(): number | null {
  return useSessionSelector(({ records }) =>
    records.loadStatus === 'loaded' ? countRemainingFreeItems(records.lists) : null,
  );
}
