import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { YearReview } from '../../../src/notes/yearInReview';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';

export function YearTotals({ review }: { review: YearReview }) {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const totals = [
    { label: t('yearInReview.entries'), value: formatNumber(review.noteCount) },
    { label: t('yearInReview.words'), value: formatNumber(review.wordCount) },
    {
      label: t('yearInReview.longestStreak'),
      value: t('yearInReview.days', { count: review.longestStreak }),
    },
  ];
  return (
    <Panel style={styles.panel}>
      {totals.map(({ label, value }) => (
        <View key={label} accessible style={styles.total}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="figure">{value}</AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, gap: 2 },
});
