import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchCurrencies } from '../../../src/spending/currencySearch';
import { getCurrencyText } from '../../../src/spending/formatAmount';
import { listCurrencies } from '../../../src/spending/totals';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowPanel } from '../../components/Panel';
import { Sheet } from '../../components/sheet/Sheet';
import { useLocale } from '../../hooks/useLocale';
import { useSummaries } from '../../hooks/useSummaries';
import { usePrompts } from '../../state/prompts';
import { useDefaultCurrency } from './useDefaultCurrency';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (currencyCode: string) => void;
}

function CurrencyList({ selectedCode, onSelect }: CurrencyListProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const defaultCode = useDefaultCurrency();
  const transactions = useSummaries('transaction');
  const usedCodes = useMemo(() => listCurrencies(transactions), [transactions]);
  const [query, setQuery] = useState('');
  const codes = searchCurrencies(query, [selectedCode, defaultCode, ...usedCodes], locale);
  return (
    <>
      <TextField
        role="searchbox"
        label={t('currency.search')}
        placeholder={t('currency.search')}
        isLabelHidden
        isVerbatim
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {codes.length === 0 ? (
        <Notice color="textSecondary" message={t('currency.noResults')} />
      ) : (
        <RowPanel>
          {codes.map((code) => (
            <ListRow
              key={code}
              role="radio"
              aria-checked={code === selectedCode}
              title={code}
              subtitle={getCurrencyText(code, locale, 'name')}
              trailing={code === selectedCode && <Icon icon={Check} color="primary" />}
              onPress={() => onSelect(code)}
            />
          ))}
        </RowPanel>
      )}
    </>
  );
}

/** Returns a function that asks for a currency, and resolves to null when it is dismissed. */
export function useCurrencyPrompt(): (selectedCode: string) => Promise<string | null> {
  const { t } = useTranslation();
  const { showSheet } = usePrompts();
  return (selectedCode) =>
    showSheet<string | null>((resolve) => (
      <Sheet title={t('currency.title')} onClose={() => resolve(null)}>
        <CurrencyList selectedCode={selectedCode} onSelect={resolve} />
      </Sheet>
    ));
}
