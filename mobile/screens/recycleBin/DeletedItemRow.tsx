import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toCalendarDay } from '../../../src/common/calendarDay';
import { joinPhrases } from '../../../src/common/phrases';
import type { Summary } from '../../../src/records/record';
import { countRemainingDays, getDeletionTimeMs } from '../../../src/recycleBin/retention';
import { isTimelineType } from '../../../src/timeline/timeline';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useRecycleBinActions } from '../../hooks/useRecycleBinActions';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useShortDateFormatter } from '../../hooks/useShortDateFormatter';
import { usePrompts } from '../../state/prompts';
import { useAdapters } from '../../state/services';
import { useToasts } from '../../state/toasts';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import type { SummaryDescription } from '../records/useSummaryDescriber';
import { useDeleteForever } from './useDeleteForever';

const WARNING_THRESHOLD_DAYS = 3;

interface DeletedItemRowProps {
  summary: Summary;
  description: SummaryDescription;
}

export function DeletedItemRow({ summary, description }: DeletedItemRowProps) {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { promptDecision } = usePrompts();
  const { showToast } = useToasts();
  const { restoreRecord } = useRecycleBinActions();
  const deleteForever = useDeleteForever();
  const formatShortDate = useShortDateFormatter();

  const { icon, color, typeName, title, amountText } = description;
  const dateText = isTimelineType(summary.type) && formatShortDate(summary.date, 'dayMonth');
  const deletionDate = toCalendarDay(getDeletionTimeMs(summary));
  const remainingDays = countRemainingDays(summary, clock.getTimeMs());

  function restoreItem() {
    restoreRecord(summary.id, () => showToast({ message: t('recycleBin.restored') }));
  }

  const [chooseAction] = useSessionAction(async () => {
    const action = await promptDecision({
      title: typeName,
      message: joinPhrases([title, amountText, dateText]),
      actions: [
        { value: 'restore', label: t('recycleBin.restore') },
        { value: 'delete', label: t('recycleBin.deleteForever'), variant: 'danger' },
      ],
    });
    if (action === 'restore') restoreItem();
    if (action === 'delete') deleteForever(t('recycleBin.deleteTitle'), [summary.id]);
  });

  return (
    <ListRow
      title={title}
      maxLineCount={2}
      leading={<IconTile icon={icon} color={color} />}
      footer={
        <>
          <View style={layout.wrap}>
            <AppText variant="detail" color="textSecondary">
              {joinPhrases([typeName, dateText])}
            </AppText>
            {amountText ? <AppText variant="label">{amountText}</AppText> : null}
          </View>
          <View style={[layout.wrap, styles.dates]}>
            <AppText variant="caption" color="textSecondary">
              {t('recycleBin.deletedOn', { date: formatShortDate(deletionDate, 'dayMonth') })}
            </AppText>
            <AppText
              variant="caption"
              color={remainingDays > WARNING_THRESHOLD_DAYS ? 'text' : 'warning'}
            >
              {t('recycleBin.daysLeft', { count: remainingDays })}
            </AppText>
          </View>
        </>
      }
      action={
        <IconButton
          icon={Undo2}
          color="primary"
          label={t('recycleBin.restoreItem', { title })}
          onPress={restoreItem}
        />
      }
      onPress={chooseAction}
    />
  );
}

const styles = StyleSheet.create({ dates: { marginTop: spacing.xs } });
