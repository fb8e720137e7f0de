import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';

import { TITLE_SEARCH_PREFERENCE } from '../../../src/search/titleSearchPreference';
import { Button } from '../../components/Button';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { usePreference } from '../../hooks/usePreference';
import { useTitleQuery } from './useTitleQuery';

/** Carries a tab's search over to the whole book, when title search is on. */
export function TitleSearchLink({ query }: { query: string }) {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const [, setTitleQuery] = useTitleQuery();
  const [isEnabled] = usePreference(TITLE_SEARCH_PREFERENCE);

  function openTitleSearch() {
    setTitleQuery(query);
    openDetail('TitleSearch');
  }

  if (!isEnabled) return null;
  return (
    <Button
      isCompact
      variant="outlined"
      icon={TextSearch}
      label={t('titleSearch.open')}
      onPress={openTitleSearch}
    />
  );
}
