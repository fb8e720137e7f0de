import { useEffect } from 'react';

import type { Session } from '../../../src/session/session';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSession } from '../../state/services';

const DRAFT_KEY = 'existingBook';

/** The request is a draft, so it survives a lock while the recovery code is being written down. */
export function requestExistingBookPrompt({ drafts }: Session): void {
  drafts.setDraft(DRAFT_KEY, true);
}

/** Opens the choice of restore or transfer, once, when a setup that asked for it is complete. */
export function useExistingBookPrompt(): void {
  const { drafts } = useSession();
  const { openDetail } = useDetailNavigation();
  useEffect(() => {
    if (!drafts.getDraft(DRAFT_KEY)) return;
    drafts.setDraft(DRAFT_KEY, false);
    openDetail('ExistingBook');
  }, [drafts, openDetail]);
}
