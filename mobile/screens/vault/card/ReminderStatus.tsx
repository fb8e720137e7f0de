import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { type CalendarMonth, toCalendarDay } from '../../../../src/common/calendarDay';
import { getCardReminderTime, hasUpcomingReminder } from '../../../../src/vault/expiry';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowPanel } from '../../../components/Panel';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useSpaceMetadata } from '../../../hooks/useSpaceMetadata';
import { useAdapters } from '../../../state/services';
import { useReminderRequest } from './useCardReminders';

/** When a card's reminder fires, or why it has none. Once that time has passed, the badge says so. */
export function ReminderStatus({ expiryMonth }: { expiryMonth: CalendarMonth }) {
  const { t } = useTranslation();
  const { clock, notifications } = useAdapters();
  const formatDay = useDateFormatter();
  const requestReminder = useReminderRequest();
  // Only the soonest reminders have a row; a later card gets its own as those fire.
  const areRemindersActive = useSpaceMetadata().reminders.length > 0;

  if (!hasUpcomingReminder(expiryMonth, clock.getTimeMs())) return null;
  if (areRemindersActive) {
    const date = formatDay(toCalendarDay(getCardReminderTime(expiryMonth)), 'dayMonthYear');
    return (
      <RowPanel>
        <ListRow
          title={t('cardReminder.scheduled', { date })}
          subtitle={t('cardReminder.scheduledDetail')}
          leading={<IconTile icon={Bell} />}
        />
      </RowPanel>
    );
  }
  return (
    <RowPanel>
      <ListRow
        title={t('cardReminder.none')}
        subtitle={t(notifications ? 'cardReminder.denied' : 'cardReminder.unsupported')}
        leading={<IconTile icon={BellOff} color="warning" />}
      />
      {notifications && (
        <Button
          variant="text"
          label={t('cardReminder.turnOn')}
          onPress={() => requestReminder(expiryMonth)}
        />
      )}
    </RowPanel>
  );
}
