import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { CLEAR_TIMEOUT_MS } from '../../../src/clipboard/clipboardGuard';
import { useObservable } from '../../hooks/useObservable';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useServices } from '../../state/services';
import { useToasts } from '../../state/toasts';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { Toast } from './Toast';

const TIMEOUT_SECONDS = CLEAR_TIMEOUT_MS / 1000;

/** Counts down while the guard holds a copy. It receives the field's label and never its value. */
export function ClipboardToast({ label }: { label: string }) {
  const { t } = useTranslation();
  const { clipboardGuard } = useServices();
  const { showToast } = useToasts();
  const deadlineMs = useObservable(clipboardGuard.deadlineMs);
  const seconds = Math.min(useRemainingSeconds(deadlineMs ?? 0), TIMEOUT_SECONDS);

  const [clearNow] = useSessionAction(async () => {
    const { status } = await clipboardGuard.clearNow();
    showToast(
      status === 'deferred'
        ? { message: t('clipboard.clearFailed'), tone: 'error' }
        : { message: t('clipboard.cleared') },
    );
  });

  if (deadlineMs === null) return null;
  return (
    <Toast
      message={t('clipboard.copied', { label })}
      detail={t('clipboard.countdown', { seconds })}
      action={{ label: t('clipboard.clearNow'), onPress: clearNow }}
      leading={
        <ProgressRing
          size={42}
          color="success"
          fraction={seconds / TIMEOUT_SECONDS}
          drainDurationMs={CLEAR_TIMEOUT_MS}
        >
          <Icon icon={ClipboardCheck} color="success" size={18} />
        </ProgressRing>
      }
    />
  );
}
