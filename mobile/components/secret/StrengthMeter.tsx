import type { Score } from '@zxcvbn-ts/core';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  estimatePasswordStrength,
  loadStrengthEstimator,
} from '../../../src/vault/passwordStrength';
import { useAdapters } from '../../state/services';
import { layout } from '../../theme/layout';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SegmentedBar } from '../SegmentedBar';

const SCORE_COLORS = ['danger', 'danger', 'warning', 'success', 'success'] as const;

function usePasswordScore(password: string): Score | null {
  const { clock } = useAdapters();
  const deferredPassword = useDeferredValue(password);
  const [score, setScore] = useState<Score | null>(null);
  // Loading starts as the form opens, so that the first key is scored at once.
  useEffect(() => void loadStrengthEstimator(clock), [clock]);
  useEffect(() => {
    if (deferredPassword !== '')
      void estimatePasswordStrength(deferredPassword, clock).then(setScore);
  }, [deferredPassword, clock]);
  return password === '' ? null : score;
}

export function StrengthMeter({ password }: { password: string }) {
  const { t } = useTranslation();
  const score = usePasswordScore(password);
  const color = SCORE_COLORS[score ?? 0];
  return (
    <View style={[layout.row, styles.meter]}>
      <SegmentedBar
        segmentCount={4}
        filledCount={score === null ? 0 : Math.max(score, 1)}
        color={color}
      />
      {score !== null && (
        <AppText variant="label" color={color} accessibilityHint={t('strength.label')}>
          {t(`strength.${score}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.md, minHeight: typography.label.lineHeight },
});
