import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { TITLE_SEARCH_PREFERENCE } from '../../../src/search/titleSearchPreference';
import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/SwitchRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { usePreference } from '../../hooks/usePreference';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useToasts } from '../../state/toasts';
import { useTitleQuery } from './useTitleQuery';

export function TitleSearchRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const { showToast } = useToasts();
  const [, setQuery] = useTitleQuery();
  const [isEnabled, saveIsEnabled] = usePreference(TITLE_SEARCH_PREFERENCE);

  const [setEnabled] = useSessionAction(async (shouldEnable: boolean) => {
    await saveIsEnabled(shouldEnable);
    if (!shouldEnable) return setQuery('');
    showToast({
      message: t('titleSearch.enabled'),
      action: { label: t('titleSearch.tryIt'), onPress: () => openDetail('TitleSearch') },
    });
  });

  return (
    <SwitchRow
      title={t('titleSearch.title')}
      leading={<IconTile icon={Search} color="success" />}
      isOn={isEnabled}
      onChange={setEnabled}
    />
  );
}
