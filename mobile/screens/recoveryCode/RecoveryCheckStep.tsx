import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { matchesRecoveryWord, pickCheckWordIndexes } from '../../../src/crypto/recoveryCode';
import { confirmRecoveryCode } from '../../../src/session/recovery';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { Screen, type ScreenProps } from '../../components/scaffold/Screen';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useAdapters, useSession } from '../../state/services';
import { sizes } from '../../theme/tokens';

interface RecoveryCheckStepProps extends Pick<ScreenProps, 'headerContent'> {
  words: string[];
  onBack: () => void;
  onConfirmed?: () => void;
}

export function RecoveryCheckStep({ words, onConfirmed, ...screenProps }: RecoveryCheckStepProps) {
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const session = useSession();
  const [wordIndexes] = useState(() => pickCheckWordIndexes(crypto));
  const form = useForm({ defaultValues: { answers: wordIndexes.map(() => '') } });

  useAndroidBackButton(screenProps.onBack);

  const [submitAnswers, isPending] = useSessionAction(() =>
    form.handleSubmit(async () => {
      await confirmRecoveryCode(session);
      onConfirmed?.();
    })(),
  );

  return (
    <Screen
      {...screenProps}
      title={t('recoveryCode.checkTitle')}
      subtitle={t('recoveryCode.checkMessage')}
      maxWidth={sizes.formColumn}
      footer={
        <Button label={t('recoveryCode.finish')} isLoading={isPending} onPress={submitAnswers} />
      }
    >
      {wordIndexes.map((wordIndex, fieldIndex) => {
        const position = wordIndex + 1;
        const isLastField = fieldIndex === wordIndexes.length - 1;
        return (
          <FormTextField
            key={wordIndex}
            form={form}
            name={`answers.${fieldIndex}`}
            label={t('recoveryCode.word', { position })}
            variant="secret"
            isVerbatim
            rules={{
              validate: (text) =>
                matchesRecoveryWord(String(text), words[wordIndex] ?? '') ||
                t('recoveryCode.wrongWord', { position }),
            }}
            {...(isLastField
              ? { returnKeyType: 'done', onSubmitEditing: () => submitAnswers() }
              : { nextName: `answers.${fieldIndex + 1}` as const })}
          />
        );
      })}
    </Screen>
  );
}
