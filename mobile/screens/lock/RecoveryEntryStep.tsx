import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import {
  decodeRecoveryCode,
  splitRecoveryWords,
  suggestRecoveryWords,
} from '../../../src/crypto/recoveryCode';
import { isKnownRecoveryCode } from '../../../src/session/recovery';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/scaffold/Screen';
import { useServices } from '../../state/services';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

const MAX_TEXT_LENGTH = 2_000;
const TRAILING_WORD = /[a-z]+$/i;

export function RecoveryEntryStep({ onAccepted }: { onAccepted: (entropy: Uint8Array) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices().sessionManager;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const suggestions = suggestRecoveryWords(TRAILING_WORD.exec(text)?.[0] ?? '');

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function completeWord(word: string) {
    changeText(text.replace(TRAILING_WORD, `${word} `));
    inputRef.current?.focus();
  }

  function submitCode() {
    const result = decodeRecoveryCode(text);
    switch (result.status) {
      case 'unknownWord':
        return setErrorMessage(t('recovery.unknownWord', { position: result.position }));
      case 'wrongWordCount':
        return setErrorMessage(t('recovery.wrongWordCount', { wordCount: result.wordCount }));
      case 'invalidChecksum':
        return setErrorMessage(t('recovery.invalidChecksum'));
      case 'valid':
        return isKnownRecoveryCode(device, result.entropy)
          ? onAccepted(result.entropy)
          : setErrorMessage(t('recovery.unknownCode'));
    }
  }

  return (
    <Screen
      title={t('recovery.title')}
      subtitle={t('recovery.message')}
      maxWidth={sizes.formColumn}
      onBack={navigation.goBack}
      footer={
        <>
          <View style={layout.wrap}>
            {suggestions.map((word) => (
              <Chip key={word} label={word} isSelected onPress={() => completeWord(word)} />
            ))}
          </View>
          <Button label={t('common.continue')} onPress={submitCode} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={t('recovery.label')}
        variant="secret"
        isVerbatim
        multiline
        autoFocus
        maxLength={MAX_TEXT_LENGTH}
        style={styles.input}
        value={text}
        onChangeText={changeText}
        errorMessage={errorMessage}
        footer={
          <AppText variant="caption" color="textSecondary" align="end">
            {t('recovery.progress', { wordCount: splitRecoveryWords(text).length })}
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 176 } });
