import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPendingRecoveryWords } from '../../../src/session/recovery';
import { VerifyPasswordForm } from '../../components/form/VerifyPasswordForm';
import { Screen } from '../../components/scaffold/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSession } from '../../state/services';
import { sizes } from '../../theme/tokens';
import { RecoveryCheckStep } from './RecoveryCheckStep';
import { RecoveryWordsStep } from './RecoveryWordsStep';

type Step = 'words' | 'check';

interface RecoveryCodeFlowProps {
  renderProgress?: (step: Step) => ReactNode;
  onBack?: () => void;
  onConfirmed?: () => void;
}

/** Shows the pending recovery code, then checks three of its words and makes it valid. */
export function RecoveryCodeFlow({ renderProgress, onBack, onConfirmed }: RecoveryCodeFlowProps) {
  const { t } = useTranslation();
  const session = useSession();
  const [step, setStep] = useState<Step>('words');
  const [words, setWords] = useState(() =>
    session.isPasswordVerified ? getPendingRecoveryWords(session) : null,
  );
  useKeepAwake();

  if (!words) {
    return (
      <Screen
        title={t('recoveryCode.hiddenTitle')}
        subtitle={t('recoveryCode.hiddenMessage')}
        maxWidth={sizes.formColumn}
        onBack={onBack}
        headerContent={renderProgress?.(step)}
      >
        <VerifyPasswordForm onVerified={() => setWords(getPendingRecoveryWords(session))} />
      </Screen>
    );
  }
  return step === 'words' ? (
    <RecoveryWordsStep
      words={words}
      headerContent={renderProgress?.(step)}
      onBack={onBack}
      onContinue={() => setStep('check')}
    />
  ) : (
    <RecoveryCheckStep
      words={words}
      headerContent={renderProgress?.(step)}
      onBack={() => setStep('words')}
      onConfirmed={onConfirmed}
    />
  );
}
