import { useTranslation } from 'react-i18next';

import { useAdapters, useServices } from '../state/services';
import { useToasts } from '../state/toasts';

/** The only way to copy. `label` names the field in the toast. Resolves to true on success. */
export function useCopyText(): (label: string, text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { clipboardGuard } = useServices();
  const { showToast, showClipboardToast } = useToasts();

  return async (label, text) => {
    const isCopied = (await clipboardGuard.copyText(text)).status === 'copied';
    showClipboardToast(isCopied ? label : null);
    if (isCopied) haptics?.playFeedback('success');
    else showToast({ message: t('clipboard.copyFailed'), tone: 'error' });
    return isCopied;
  };
}
