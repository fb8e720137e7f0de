import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../state/services';
import { useToasts } from '../../state/toasts';

/** Warns at each unlock when the browser has withdrawn persistent storage from an existing book. */
export function useEvictionWarning(): void {
  const { t } = useTranslation();
  const { storagePersistence } = useAdapters();
  const { showToast } = useToasts();
  const showWarning = useEffectEvent(() =>
    showToast({ message: t('install.withdrawn'), tone: 'error' }),
  );
  useEffect(() => {
    if (storagePersistence?.status.getValue() === 'evictable') showWarning();
  }, [storagePersistence]);
}
