import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';

import { useAdapters } from '../../state/services';
import type { ToastOptions } from '../../state/toasts';
import { IconTile } from '../IconTile';
import { Toast } from './Toast';

const SHORT_TIMEOUT_MS = 3_500;
const LONG_TIMEOUT_MS = 8_000;

export function MessageToast({
  options,
  onDismiss,
}: {
  options: ToastOptions;
  onDismiss: () => void;
}) {
  const { clock, haptics } = useAdapters();
  const { message, tone, action } = options;

  useEffect(() => {
    haptics?.playFeedback(options.tone ?? 'success');
    return clock.startTimer(
      onDismiss,
      options.action || options.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
  }, [clock, haptics, options, onDismiss]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Toast
      message={message}
      leading={
        tone === 'error' ? (
          <IconTile icon={CircleAlert} color="danger" />
        ) : (
          <IconTile icon={Check} color="success" />
        )
      }
      action={action && { label: action.label, onPress: runAction }}
    />
  );
}
