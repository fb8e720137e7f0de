import { useEffect } from 'react';

import { useAdapters, useSession } from '../state/services';
import { useNotesEffects } from './features/notes';
import { useVaultEffects } from './features/vault';
import { useRecordsEffects } from './features/records';
import { useSpendingEffects } from './features/spending';
import { useSettingsEffects } from './features/settings';
import { useBackupEffects } from './features/backup';
import { useWatchEffects } from './features/watch';
import { useDesktopEffects } from './features/desktop';

/** The work that runs after each unlock, once the first screen has rendered. */
export function SessionEffects() {
  const { haptics } = useAdapters();
  const { records } = useSession();

  useEffect(() => haptics?.playFeedback('success'), [haptics]);
  // A failed load is reported through the snapshot's `loadStatus`.
  useEffect(() => void Promise.allSettled([records.waitUntilLoaded()]), [records]);
  useNotesEffects();
  useVaultEffects();
  useRecordsEffects();
  useSpendingEffects();
  useSettingsEffects();
  useBackupEffects();
  useWatchEffects();
  useDesktopEffects();

  return null;
}
