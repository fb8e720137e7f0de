import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../../../src/common/calendarDay';
import type { RecordOf } from '../../../../src/records/record';
import { getDocumentExpiryStatus } from '../../../../src/vault/expiry';
import { maskDocumentNumber } from '../../../../src/vault/masking';
import { IconTile } from '../../../components/IconTile';
import { RowPanel } from '../../../components/Panel';
import { RecordLoader } from '../../../components/RecordLoader';
import { DetailField } from '../../../components/secret/DetailField';
import { MaskedField } from '../../../components/secret/MaskedField';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import { ExpiryBadge } from '../ExpiryBadge';
import { HiddenPhoto } from '../photo/HiddenPhoto';
import { PhotoColumns } from '../photo/PhotoColumns';
import { VaultDetailScreen } from '../VaultDetailScreen';
import { DOCUMENT_TYPE_ICONS } from './documentTypes';

function DocumentDetail({ item }: { item: RecordOf<'document'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatDay = useDateFormatter();
  const formatOptionalDay = (day: CalendarDay | null) =>
    day ? formatDay(day, 'dayMonthYear') : '';
  return (
    <VaultDetailScreen
      item={item}
      title={item.name}
      tile={<IconTile {...DOCUMENT_TYPE_ICONS[item.documentType]} isLarge />}
      onEdit={() => navigation.navigate('DocumentForm', { recordId: item.id })}
    >
      <RowPanel>
        <DetailField
          label={t('document.type')}
          value={t(`document.types.${item.documentType}`)}
          isCopyable={false}
        />
        <MaskedField
          label={t('document.number')}
          value={item.number}
          maskedText={maskDocumentNumber(item.number)}
        />
        <DetailField label={t('document.issueDate')} value={formatOptionalDay(item.issueDate)} />
        <DetailField
          label={t('document.expiryDate')}
          value={formatOptionalDay(item.expiryDate)}
          badge={<ExpiryBadge status={getDocumentExpiryStatus(item.expiryDate, today)} />}
        />
      </RowPanel>
      <PhotoColumns
        renderSide={(side) => item[side] && <HiddenPhoto side={side} fileId={item[side]} />}
      />
    </VaultDetailScreen>
  );
}

export function DocumentDetailScreen({ route }: StaticScreenProps<{ recordId: string }>) {
  return (
    <RecordLoader type="document" recordId={route.params.recordId}>
      {(item) => <DocumentDetail item={item} />}
    </RecordLoader>
  );
}
