import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SummaryOf } from '../../../../src/records/record';
import { getDocumentExpiryStatus } from '../../../../src/vault/expiry';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MonospaceText } from '../../../components/secret/MonospaceText';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useToday } from '../../../hooks/useToday';
import { spacing, typography } from '../../../theme/tokens';
import { ExpiryBadge } from '../ExpiryBadge';
import { DOCUMENT_TYPE_ICONS } from './documentTypes';

export function DocumentRow({ item }: { item: SummaryOf<'document'> }) {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const status = getDocumentExpiryStatus(item.expiryDate, useToday());
  return (
    <ListRow
      title={item.title}
      subtitle={t(`document.types.${item.documentType}`)}
      maxLineCount={2}
      leading={<IconTile {...DOCUMENT_TYPE_ICONS[item.documentType]} />}
      annotation={
        status === 'valid' && (
          <MonospaceText
            aria-hidden
            color="textSecondary"
            style={{ fontSize: typography.detail.fontSize }}
          >
            {item.maskedNumber}
          </MonospaceText>
        )
      }
      footer={
        status !== 'valid' && (
          <View style={styles.badge}>
            <ExpiryBadge status={status} />
          </View>
        )
      }
      onPress={() => openDetail('DocumentDetail', { recordId: item.id })}
    />
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'flex-start', marginTop: spacing.xs } });
