import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  LANGUAGE_CODES,
  type LanguageChoice,
  LANGUAGES,
  resolveLanguage,
} from '../../../src/language/languages';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../state/language';
import { useAdapters } from '../../state/services';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';

export function LanguageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceLocale, layoutDirection } = useAdapters();
  const { choice, saveChoice } = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);
  const deviceLanguageName = LANGUAGES[resolveLanguage('system', deviceLocale).code].nativeName;

  const [selectChoice] = useAsyncAction(
    (nextChoice: LanguageChoice) => {
      setHasFailed(false);
      return saveChoice(nextChoice);
    },
    () => setHasFailed(true),
  );

  function renderOption(option: LanguageChoice, title: string, subtitle?: string) {
    return (
      <ListRow
        key={option}
        role="radio"
        aria-checked={option === choice}
        title={title}
        subtitle={subtitle}
        trailing={option === choice && <Icon icon={Check} color="primary" />}
        onPress={() => selectChoice(option)}
      />
    );
  }

  return (
    <Screen
      title={t('language.title')}
      maxWidth={sizes.formColumn}
      onBack={navigation.goBack}
      footer={hasFailed && <ErrorNotice message={t('errors.actionFailed')} />}
    >
      {layoutDirection.restartApp && (
        <Notice icon={RotateCcw} color="textSecondary" message={t('language.restartNotice')} />
      )}
      <View role="radiogroup" aria-label={t('language.title')} style={layout.stack}>
        <RowPanel>{renderOption('system', t('language.automatic'), deviceLanguageName)}</RowPanel>
        <RowPanel>
          {LANGUAGE_CODES.map((code) => renderOption(code, LANGUAGES[code].nativeName))}
        </RowPanel>
      </View>
      <Notice icon={Info} color="textSecondary" message={t('language.notice')} />
    </Screen>
  );
}
