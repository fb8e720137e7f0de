import type { Score } from '@zxcvbn-ts/core';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  estimatePasswordStrength,
  loadStrengthEstimator,
} from '../../../src/vault/passwordStrength';
import { layout } from '../../theme/layout';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SegmentedBar } from '../SegmentedBar';

const SCORE_COLORS = ['danger', 'danger', 'warning', 'success', 'success'] as const;

function usePasswordScore(password: string): Score | null {
  const deferredPassword = useDeferredValue(password);
  const [score, setScore] = useState<Score | null>(null);
  // Loading blocks the JavaScript thread, so it runs as the form opens and not at the first key.
  useEffect(() => void loadStrengthEstimator(), []);
  useEffect(() => {
    if (deferredPassword !== '') void estimatePasswordStrength(deferredPassword).then(setScore);
  }, [deferredPassword]);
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
