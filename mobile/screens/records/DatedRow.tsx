import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { joinPhrases } from '../../../src/common/phrases';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/ListRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { applyOpacity, type ColorName, radii, sizes, spacing } from '../../theme/tokens';

interface DatedRowProps {
  date: CalendarDay;
  color: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A log entry under a month heading, led by its day and weekday. */
export function DatedRow({ date, color, ...rowProps }: DatedRowProps) {
  const formatDay = useDateFormatter();
  const backgroundColor = applyOpacity(usePalette()[color]);
  return (
    <LinkRow
      {...rowProps}
      aria-label={joinPhrases([rowProps.title, rowProps.subtitle, formatDay(date, 'dayMonthYear')])}
      maxLineCount={2}
      leading={
        <View style={[layout.center, styles.tile, { backgroundColor }]}>
          <AppText variant="title" color={color}>
            {formatDay(date, 'day')}
          </AppText>
          <AppText variant="caption" color={color}>
            {formatDay(date, 'weekdayShort')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.touchTarget, padding: spacing.xs, borderRadius: radii.tile },
});
