import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NewPasswordFields } from '../../components/form/NewPasswordFields';
import { Screen } from '../../components/scaffold/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLockCount } from '../../hooks/useLockCount';
import { useNewPasswordForm } from '../../hooks/useNewPasswordForm';
import { useServices } from '../../state/services';
import { sizes } from '../../theme/tokens';
import { RecoveryEntryStep } from './RecoveryEntryStep';

function NewPasswordStep({ entropy, onBack }: { entropy: Uint8Array; onBack: () => void }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const passwordForm = useNewPasswordForm(async (password) => {
    const { status } = await sessionManager.recoverBook(entropy, password);
    if (status === 'unknownCode') return t('recovery.unknownCode');
    return status === 'matchesDecoy' ? t('password.matchesDecoy') : undefined;
  });
  return (
    <Screen
      title={t('recovery.passwordTitle')}
      subtitle={t('recovery.passwordMessage')}
      maxWidth={sizes.formColumn}
      onBack={onBack}
      footer={
        <Button
          label={t('recovery.open')}
          isLoading={passwordForm.isPending}
          onPress={passwordForm.submitForm}
        />
      }
    >
      <NewPasswordFields label={t('password.newLabel')} passwordForm={passwordForm} />
    </Screen>
  );
}

function RecoverySteps() {
  const [entropy, setEntropy] = useState<Uint8Array | null>(null);
  useKeepAwake();
  return entropy ? (
    <NewPasswordStep entropy={entropy} onBack={() => setEntropy(null)} />
  ) : (
    <RecoveryEntryStep onAccepted={setEntropy} />
  );
}

export function RecoveryScreen() {
  return <RecoverySteps key={useLockCount()} />;
}
