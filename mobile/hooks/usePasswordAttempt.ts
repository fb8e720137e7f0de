import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../src/common/dateFormat';
import { getLockoutDurationMs, refreshLockout } from '../../src/session/lockout';
import { useAdapters, useServices } from '../state/services';
import { useAsyncAction } from './useAsyncAction';
import { useDeviceSettings } from './useDeviceSettings';
import { useLocale } from './useLocale';
import { useRemainingSeconds } from './useRemainingSeconds';

function useLockoutSeconds(): number {
  const { device } = useServices().sessionManager;
  const { failedAttempts, lockUntilMs } = useDeviceSettings();
  const remainingSeconds = useRemainingSeconds(lockUntilMs ?? 0);
  const maxSeconds = getLockoutDurationMs(failedAttempts) / 1000;
  const wasClockSetBack = remainingSeconds > maxSeconds;

  useEffect(() => {
    if (wasClockSetBack) void Promise.allSettled([refreshLockout(device)]);
  }, [device, wasClockSetBack]);

  return Math.min(remainingSeconds, maxSeconds);
}

/** The state of a form that checks an existing password, with the lockout countdown. */
export function usePasswordAttempt(
  checkPassword: (password: string) => Promise<{ status: string }>,
) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { haptics } = useAdapters();
  const lockoutSeconds = useLockoutSeconds();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [rejectionCount, setRejectionCount] = useState(0);

  const [submitPassword, isPending] = useAsyncAction(
    async () => {
      if (password === '') return setErrorMessage(t('password.empty'));
      setErrorMessage(undefined);
      if ((await checkPassword(password)).status !== 'invalidPassword') return;
      haptics?.playFeedback('error');
      setErrorMessage(t('password.wrong'));
      setRejectionCount(rejectionCount + 1);
      setPassword('');
    },
    () => setErrorMessage(t('errors.actionFailed')),
  );

  // An attempt is stored as a failure until it succeeds, so the lockout is not shown during one.
  const isLockedOut = lockoutSeconds > 0 && !isPending;
  return {
    password,
    changePassword: (text: string) => {
      setPassword(text);
      setErrorMessage(undefined);
    },
    submitPassword,
    isPending,
    isLockedOut,
    rejectionCount,
    errorMessage: isLockedOut
      ? t('password.lockedOut', { time: formatDuration(lockoutSeconds, locale) })
      : errorMessage,
    setErrorMessage,
  };
}
