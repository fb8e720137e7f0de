import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { SegmentedBar } from '../../components/SegmentedBar';

const SETUP_STEPS = ['password', 'words', 'check'] as const;

export function SetupProgress({ step }: { step: (typeof SETUP_STEPS)[number] }) {
  const { t } = useTranslation();
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  return (
    <>
      <SegmentedBar segmentCount={SETUP_STEPS.length} filledCount={stepNumber} />
      <AppText variant="label" color="textSecondary">
        {t('setup.step', { step: stepNumber, stepCount: SETUP_STEPS.length })}
      </AppText>
    </>
  );
}
