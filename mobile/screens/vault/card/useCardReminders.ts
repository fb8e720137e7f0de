import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarMonth } from '../../../../src/common/calendarDay';
import { ensurePermission } from '../../../../src/session/ensurePermission';
import { reconcileCardReminders } from '../../../../src/vault/cardReminders';
import { hasUpcomingReminder } from '../../../../src/vault/expiry';
import { useSessionAction } from '../../../hooks/useSessionAction';
import { useLoadStatus, useSummaries } from '../../../hooks/useSummaries';
import { useAdapters, useSession } from '../../../state/services';
import { useToasts } from '../../../state/toasts';

function useReconciliation(): () => void {
  const { t } = useTranslation();
  const { notifications, permissions } = useAdapters();
  const session = useSession();
  const { showToast } = useToasts();

  return useCallback(() => {
    if (!notifications || !permissions) return;
    const content = {
      title: t('cardReminder.notificationTitle'),
      channelName: t('cardReminder.channelName'),
    };
    reconcileCardReminders(session, { notifications, permissions, content }).catch(() => {
      if (!session.lockSignal.aborted)
        showToast({ message: t('cardReminder.failed'), tone: 'error' });
    });
  }, [notifications, permissions, session, showToast, t]);
}

/** Reconciles after an unlock, and after every save, deletion and restore of a card. */
export function useCardReminderSync(): void {
  const reconcileReminders = useReconciliation();
  const isLoaded = useLoadStatus() === 'loaded';
  const cards = useSummaries('card');
  useEffect(() => {
    if (isLoaded) reconcileReminders();
  }, [reconcileReminders, isLoaded, cards]);
}

/** Returns a function that asks for the notification permission if a saved card needs it. */
export function useReminderRequest(): (expiryMonth: CalendarMonth) => void {
  const { t } = useTranslation();
  const { clock, notifications, permissions } = useAdapters();
  const { autoLock } = useSession().device;
  const { showToast } = useToasts();
  const reconcileReminders = useReconciliation();

  const [requestReminder] = useSessionAction(async (expiryMonth: CalendarMonth) => {
    if (!notifications || !permissions) return;
    if (!hasUpcomingReminder(expiryMonth, clock.getTimeMs())) return;
    const outcome = await ensurePermission(autoLock, permissions, 'notifications');
    if (outcome === 'granted') reconcileReminders();
    if (outcome === 'denied')
      showToast({
        message: t('cardReminder.deniedToast'),
        action: { label: t('vault.openSettings'), onPress: () => void permissions.openSettings() },
      });
  });
  return requestReminder;
}
