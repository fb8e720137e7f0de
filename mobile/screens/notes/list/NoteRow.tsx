import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../../../src/common/calendarDay';
import { getTextDirection } from '../../../../src/language/textDirection';
import { isNoteSealed } from '../../../../src/notes/noteAccess';
import type { NoteSummary } from '../../../../src/notes/noteList';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { Icon } from '../../../components/Icon';
import { PanelSegment } from '../../../components/Panel';
import { Touchable } from '../../../components/Touchable';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useDetailNavigation, useIsRecordOpen } from '../../../hooks/useDetailNavigation';
import { useNumberFormatter } from '../../../hooks/useNumberFormatter';
import { layout } from '../../../theme/layout';
import { type ColorName, spacing } from '../../../theme/tokens';
import { MOOD_APPEARANCES } from '../moods';
import { HighlightedText } from './HighlightedText';

interface NoteRowProps {
  note: NoteSummary;
  today: CalendarDay;
  terms: string[];
  isFirst: boolean;
  isLast: boolean;
}

function StatusLine({ icon, color, label }: { icon: LucideIcon; color: ColorName; label: string }) {
  return (
    <View style={[layout.row, styles.status]}>
      <Icon icon={icon} color={color} size={15} />
      <AppText variant="detail" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

export const NoteRow = memo(function NoteRow({
  note,
  today,
  terms,
  isFirst,
  isLast,
}: NoteRowProps) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const formatNumber = useNumberFormatter();
  const { openDetail } = useDetailNavigation();
  const isOpen = useIsRecordOpen(note.id);

  return (
    <PanelSegment isFirst={isFirst} isLast={isLast} isSelected={isOpen}>
      <Touchable onPress={() => openDetail('NoteDetail', { recordId: note.id })} style={styles.row}>
        <View style={styles.date}>
          <AppText variant="figure">{formatNumber(Number(note.date.slice(-2)))}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDay(note.date, 'weekdayShort')}
          </AppText>
        </View>
        <DirectionView
          direction={getTextDirection(note.title + note.excerpt)}
          style={styles.content}
        >
          <View style={layout.row}>
            <HighlightedText
              variant="noteTitle"
              numberOfLines={2}
              text={note.title || formatDay(note.date, 'dayMonthYear')}
              terms={terms}
              style={layout.fill}
            />
            {note.favourite && (
              <View role="img" aria-label={t('notes.favourite')}>
                <Icon icon={Star} color="warning" size={15} isFilled />
              </View>
            )}
            {note.mood && (
              <View role="img" aria-label={t(`mood.${note.mood}`)}>
                <Icon {...MOOD_APPEARANCES[note.mood]} size={20} />
              </View>
            )}
          </View>
          {note.excerpt !== '' && (
            <HighlightedText
              variant="detail"
              color="textSecondary"
              numberOfLines={2}
              text={note.excerpt}
              terms={terms}
            />
          )}
          {note.locked && (
            <StatusLine icon={Lock} color="textSecondary" label={t('noteLock.locked')} />
          )}
          {note.capsuleOpenAt && (
            <StatusLine
              icon={Hourglass}
              color="purple"
              label={t(isNoteSealed(note, today) ? 'capsule.sealedUntil' : 'capsule.openSince', {
                date: formatDay(note.capsuleOpenAt, 'dayMonthYear'),
              })}
            />
          )}
          {note.tags.length > 0 && (
            <HighlightedText
              variant="caption"
              color="primary"
              numberOfLines={2}
              text={note.tags.map((tag) => `#${tag}`).join('   ')}
              terms={terms}
            />
          )}
        </DirectionView>
      </Touchable>
    </PanelSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14, paddingStart: spacing.md },
  date: { alignItems: 'center', minWidth: 36 },
  content: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  status: { gap: 6 },
});
