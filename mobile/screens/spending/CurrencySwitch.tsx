import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { createViewStateHook } from '../../hooks/viewState';
import { layout } from '../../theme/layout';
import { useDefaultCurrency } from './useDefaultCurrency';

const useCurrencySelection = createViewStateHook<string | null>('spending.currency', null);

/** Returns the one of `currencies` to display: the selected one, the default one, or the first. */
export function useDisplayedCurrency(currencies: string[]): string | undefined {
  const [selectedCurrency] = useCurrencySelection();
  const defaultCurrency = useDefaultCurrency();
  return [selectedCurrency ?? defaultCurrency, defaultCurrency, ...currencies].find((currency) =>
    currencies.includes(currency),
  );
}

/** Selects the displayed currency. It renders nothing when there is no choice. */
export function CurrencySwitch({ currencies }: { currencies: string[] }) {
  const { t } = useTranslation();
  const [, selectCurrency] = useCurrencySelection();
  const displayedCurrency = useDisplayedCurrency(currencies);
  if (currencies.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={t('currency.title')} style={[layout.wrap, layout.shrink]}>
      {currencies.map((currency) => (
        <Chip
          key={currency}
          role="radio"
          label={currency}
          isSelected={currency === displayedCurrency}
          onPress={() => selectCurrency(currency)}
        />
      ))}
    </View>
  );
}
