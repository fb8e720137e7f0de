import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { summarizeCard } from '../../../../src/records/card';
import { formatCardNumber } from '../../../../src/vault/cardNumber';
import { formatExpiryMonth } from '../../../../src/vault/expiryText';
import { maskCardNumber } from '../../../../src/vault/masking';
import { RowPanel } from '../../../components/Panel';
import { RecordLoader } from '../../../components/RecordLoader';
import { DetailField } from '../../../components/secret/DetailField';
import { MaskedField } from '../../../components/secret/MaskedField';
import { MonospaceText } from '../../../components/secret/MonospaceText';
import { VaultDetailScreen } from '../VaultDetailScreen';
import { BankCard } from './BankCard';
import { ReminderStatus } from './ReminderStatus';

export function CardDetailScreen({ route }: StaticScreenProps<{ recordId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordId } = route.params;
  return (
    <RecordLoader type="card" recordId={recordId}>
      {(card) => {
        const summary = summarizeCard(card);
        return (
          <VaultDetailScreen
            item={card}
            title={card.bankName || t('card.ending', { lastDigits: summary.lastDigits })}
            onEdit={() => navigation.navigate('CardForm', { recordId })}
          >
            <BankCard {...summary} />
            <RowPanel>
              <MaskedField
                label={t('card.number')}
                value={card.number}
                maskedText={maskCardNumber(card.number)}
                revealedContent={<MonospaceText>{formatCardNumber(card.number)}</MonospaceText>}
              />
              <DetailField label={t('card.holder')} value={card.holder} />
              <DetailField label={t('card.expiry')} value={formatExpiryMonth(card.expiryMonth)} />
            </RowPanel>
            <ReminderStatus expiryMonth={card.expiryMonth} />
          </VaultDetailScreen>
        );
      }}
    </RecordLoader>
  );
}
