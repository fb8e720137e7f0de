import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../../src/language/languages';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useLanguage } from '../../state/language';

export function LanguageRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const { code } = useLanguage().language;
  return (
    <LinkRow
      title={t('language.title')}
      value={LANGUAGES[code].nativeName}
      leading={<IconTile icon={Languages} color="purple" />}
      onPress={() => openDetail('Language')}
    />
  );
}
