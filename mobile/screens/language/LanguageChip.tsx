import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { joinPhrases } from '../../../src/common/phrases';
import { LANGUAGES } from '../../../src/language/languages';
import { Chip } from '../../components/Chip';
import { useLanguage } from '../../state/language';

export function LanguageChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nativeName } = LANGUAGES[useLanguage().language.code];
  return (
    <Chip
      icon={Languages}
      label={nativeName}
      accessibilityLabel={joinPhrases([t('language.title'), nativeName])}
      onPress={() => navigation.navigate('Language')}
    />
  );
}
