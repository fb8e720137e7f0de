import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CYCLE_LENGTH_DAYS, MIN_CYCLE_LENGTH_DAYS } from '../../../src/cycle/cycleEstimate';
import type { CycleOverview } from '../../../src/cycle/cycleOverview';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { ProgressRing } from '../../components/ProgressRing';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { useShortDateFormatter } from '../../hooks/useShortDateFormatter';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

/** With less room than this, at the user's text size, the text wraps below the ring. */
const MIN_TEXT_WIDTH = 120;

function CycleRing({ overview: { estimate, cycleDayNumber } }: { overview: CycleOverview }) {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const hasProgress = estimate.status === 'estimated' && cycleDayNumber !== null;
  return (
    <ProgressRing
      size={108}
      strokeWidth={9}
      color={hasProgress ? 'rose' : 'border'}
      fraction={hasProgress ? cycleDayNumber / estimate.averageLengthDays : 0}
    >
      {cycleDayNumber === null ? (
        <Icon icon={Droplet} color="rose" size={32} />
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('cycle.dayNumber', { dayNumber: cycleDayNumber })}
          style={layout.center}
        >
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('cycle.day')}
          </AppText>
          <AppText variant="figure" maxFontSizeMultiplier={1.3} style={styles.dayNumber}>
            {formatNumber(cycleDayNumber)}
          </AppText>
        </View>
      )}
    </ProgressRing>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </View>
  );
}

export function CycleHeader({ overview }: { overview: CycleOverview }) {
  const { t } = useTranslation();
  const formatShortDate = useShortDateFormatter();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const textColumnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale };
  const { estimate } = overview;
  const hasEstimatePassed = estimate.status === 'estimated' && estimate.nextStartDate < today;
  return (
    <>
      <Panel>
        <View style={styles.row}>
          <CycleRing overview={overview} />
          {estimate.status === 'estimated' ? (
            <View style={[textColumnStyle, layout.stack]}>
              <Figure
                label={t(hasEstimatePassed ? 'cycle.passedEstimate' : 'cycle.nextEstimate')}
                value={formatShortDate(estimate.nextStartDate, 'dayMonth')}
              />
              <Figure
                label={t('cycle.averageLength')}
                value={t('cycle.dayCount', { count: estimate.averageLengthDays })}
              />
            </View>
          ) : (
            <View style={[textColumnStyle, styles.figure]}>
              <AppText variant="title">{t(`cycle.${estimate.status}.title`)}</AppText>
              <AppText variant="detail" color="textSecondary">
                {t(`cycle.${estimate.status}.message`, {
                  minDays: MIN_CYCLE_LENGTH_DAYS,
                  maxDays: MAX_CYCLE_LENGTH_DAYS,
                })}
              </AppText>
            </View>
          )}
        </View>
        {hasEstimatePassed && (
          <AppText variant="detail" color="textSecondary">
            {t('cycle.passedMessage')}
          </AppText>
        )}
      </Panel>
      <AppText variant="caption" color="textSecondary" style={styles.disclaimer}>
        {t('cycle.disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 22 },
  dayNumber: { fontSize: 30, lineHeight: 34 },
  figure: { gap: 2 },
  disclaimer: { paddingHorizontal: spacing.xs },
});
