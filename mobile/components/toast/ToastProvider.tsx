import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  type ToastOffset,
  ToastOffsetContext,
  type ToastOptions,
  type Toasts,
  ToastsContext,
} from '../../state/toasts';
import { spacing } from '../../theme/tokens';
import { ClipboardToast } from './ClipboardToast';
import { MessageToast } from './MessageToast';

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [clipboardLabel, setClipboardLabel] = useState<string | null>(null);
  const [registrations, setRegistrations] = useState<{ offset: ToastOffset }[]>([]);

  const dismissToast = useCallback(() => setToast(null), []);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: setToast,
      showClipboardToast(label) {
        setToast(null);
        setClipboardLabel(label);
      },
    }),
    [],
  );
  const registerOffset = useCallback((offset: ToastOffset) => {
    const registration = { offset };
    setRegistrations((current) => [...current, registration]);
    return () => setRegistrations((current) => current.filter((other) => other !== registration));
  }, []);

  const offsets = registrations.map(({ offset }) => offset);
  const isAtTop = offsets.includes('top');
  const barHeight = Math.max(0, ...offsets.filter((offset) => offset !== 'top'));
  const position = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: Math.max(insets.bottom, spacing.lg) + barHeight };
  return (
    <ToastsContext value={toasts}>
      <ToastOffsetContext value={registerOffset}>{children}</ToastOffsetContext>
      <KeyboardStickyView enabled={!isAtTop} style={[styles.host, position]}>
        {toast && <MessageToast options={toast} onDismiss={dismissToast} />}
        {clipboardLabel !== null && <ClipboardToast label={clipboardLabel} />}
      </KeyboardStickyView>
    </ToastsContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
