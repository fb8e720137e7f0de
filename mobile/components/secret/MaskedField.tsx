import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { REVEAL_TIMEOUT_MS, useTimedReveal } from '../../hooks/useTimedReveal';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { Touchable } from '../Touchable';
import { DetailRow, LabelledValue } from './DetailField';
import { MonospaceText } from './MonospaceText';
import { SecretText } from './SecretText';

/** A fixed length, so that the mask does not reveal the length of the value. */
const DEFAULT_MASK = '•'.repeat(12);

interface MaskedFieldProps {
  label: string;
  value: string;
  maskedText?: string;
  /** Replaces the default monospace rendering of the revealed value. */
  revealedContent?: ReactNode;
  footer?: ReactNode;
}

function RevealCountdown({ deadlineMs }: { deadlineMs: number }) {
  const formatNumber = useNumberFormatter();
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  return (
    <ProgressRing
      size={28}
      fraction={(remainingSeconds * 1000) / REVEAL_TIMEOUT_MS}
      drainDurationMs={REVEAL_TIMEOUT_MS}
    >
      <AppText variant="caption" color="primary" allowFontScaling={false}>
        {formatNumber(remainingSeconds)}
      </AppText>
    </ProgressRing>
  );
}

/** A secret on a detail screen. It is rendered only for five seconds after a tap. */
export function MaskedField({
  label,
  value,
  maskedText = DEFAULT_MASK,
  revealedContent,
  footer,
}: MaskedFieldProps) {
  const { t } = useTranslation();
  const { deadlineMs, toggleReveal } = useTimedReveal();
  const isMasked = deadlineMs === null;
  if (value === '') return null;
  return (
    <DetailRow label={label} textToCopy={value} footer={footer}>
      <Touchable
        aria-label={isMasked ? t('secret.reveal', { label }) : undefined}
        accessibilityHint={isMasked ? undefined : t('secret.hide', { label })}
        onPress={toggleReveal}
        style={[layout.row, layout.fill]}
      >
        <LabelledValue label={label}>
          {isMasked ? (
            <MonospaceText>{maskedText}</MonospaceText>
          ) : (
            (revealedContent ?? <SecretText text={value} />)
          )}
        </LabelledValue>
        <View aria-hidden style={[layout.center, styles.indicator]}>
          {isMasked ? <Icon icon={Eye} /> : <RevealCountdown deadlineMs={deadlineMs} />}
        </View>
      </Touchable>
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget, height: sizes.touchTarget },
});
