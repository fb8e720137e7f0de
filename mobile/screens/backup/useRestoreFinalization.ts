import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { finalizeRestore } from '../../../src/backup/inactiveDirectories';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

/** Runs `finalizeRestore` once for the session, and reports what it finds. */
export function useRestoreFinalization(): void {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useToasts();

  const reportStatus = useEffectEvent(({ status }: Awaited<ReturnType<typeof finalizeRestore>>) => {
    if (status === 'restored') showToast({ message: t('restore.done') });
    if (status === 'damagedPhotos')
      showToast({ message: t('restore.damagedPhotos'), tone: 'error' });
  });

  // Whatever a lock or a failure interrupts is repeated at the next unlock.
  useEffect(
    () =>
      void Promise.allSettled([finalizeRestore(session).then((result) => reportStatus(result))]),
    [session],
  );
}
