import Coins from 'lucide-react-native/icons/coins';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { defaultCurrencyPreference } from '../../../src/spending/currency';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSession } from '../../state/services';
import { useCurrencyPrompt } from './useCurrencyPrompt';
import { useDefaultCurrency } from './useDefaultCurrency';

export function SpendingSettings() {
  const { t } = useTranslation();
  const { preferences } = useSession();
  const { openDetail } = useDetailNavigation();
  const promptCurrency = useCurrencyPrompt();
  const defaultCurrency = useDefaultCurrency();

  const [changeDefaultCurrency] = useSessionAction(async () => {
    const selectedCode = await promptCurrency(defaultCurrency);
    if (selectedCode) await preferences.setPreference(defaultCurrencyPreference, selectedCode);
  });

  return (
    <RowPanel>
      <LinkRow
        title={t('spending.manageLabels')}
        leading={<IconTile icon={Tags} color="purple" />}
        onPress={() => openDetail('LabelList', { group: 'expense' })}
      />
      <LinkRow
        title={t('currency.default')}
        value={defaultCurrency}
        leading={<IconTile icon={Coins} color="warning" />}
        onPress={changeDefaultCurrency}
      />
    </RowPanel>
  );
}
