import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CODE_LENGTH,
  decodeTransferCode,
  type TransferCode,
  type TransferCodeProblem,
} from '../../../src/transfer/transferCode';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/scaffold/Screen';

interface CodeEntryStepProps {
  onCode: (code: TransferCode) => void;
  onBack: () => void;
}

/** The text is a key, so it is never drafted. */
export function CodeEntryStep({ onCode, onBack }: CodeEntryStepProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<TransferCodeProblem>();

  function submitCode() {
    const result = decodeTransferCode(text);
    if (result.status === 'valid') onCode(result.code);
    else setProblem(result);
  }

  return (
    <Screen
      title={t('transfer.typeTitle')}
      subtitle={t('transfer.typeMessage')}
      onBack={onBack}
      footer={<Button label={t('transfer.connect')} onPress={submitCode} />}
    >
      <TextField
        label={t('transfer.codeLabel')}
        variant="secret"
        isVerbatim
        multiline
        autoFocus
        autoCapitalize="characters"
        returnKeyType="go"
        submitBehavior="submit"
        style={styles.input}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setProblem(undefined);
        }}
        onSubmitEditing={submitCode}
        errorMessage={
          problem &&
          t(`transfer.codeProblems.${problem.status}`, { ...problem, expectedLength: CODE_LENGTH })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 128 } });
