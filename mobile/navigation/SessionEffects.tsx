import { useEffect } from 'react';

import { useRestoreFinalization } from '../screens/backup/useRestoreFinalization';
import { usePurchaseUpdates } from '../screens/billing/usePurchaseUpdates';
import { useEvictionWarning } from '../screens/desktop/useEvictionWarning';
import { useGuardedFieldCopies } from '../screens/desktop/useGuardedFieldCopies';
import { useLockShortcut } from '../screens/desktop/useLockShortcut';
import { useRecycleBinPurge } from '../screens/recycleBin/useRecycleBinPurge';
import { useExistingBookPrompt } from '../screens/setup/useExistingBookPrompt';
import { useCardReminderSync } from '../screens/vault/card/useCardReminders';
import { usePhotoCleanup } from '../screens/vault/photo/usePhotoCleanup';
import { useWatchCurrency } from '../screens/watch/useWatchCurrency';
import { usePendingShortcut } from '../screens/widget/usePendingShortcut';
import { useAdapters, useSession } from '../state/services';

/** The work that runs after each unlock, once the first screen has rendered. */
export function SessionEffects() {
  const { haptics } = useAdapters();
  const { records } = useSession();

  useEffect(() => haptics?.playFeedback('success'), [haptics]);
  // A failed load is reported through the snapshot's `loadStatus`.
  useEffect(() => void Promise.allSettled([records.waitUntilLoaded()]), [records]);
  useCardReminderSync();
  usePhotoCleanup();
  useRecycleBinPurge();
  usePurchaseUpdates();
  useRestoreFinalization();
  useExistingBookPrompt();
  usePendingShortcut();
  useWatchCurrency();
  useEvictionWarning();
  useGuardedFieldCopies();
  useLockShortcut();

  return null;
}
