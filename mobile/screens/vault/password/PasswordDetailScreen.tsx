import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InitialTile } from '../../../components/IconTile';
import { RowPanel } from '../../../components/Panel';
import { RecordLoader } from '../../../components/RecordLoader';
import { DetailField } from '../../../components/secret/DetailField';
import { MaskedField } from '../../../components/secret/MaskedField';
import { StrengthMeter } from '../../../components/secret/StrengthMeter';
import { VaultDetailScreen } from '../VaultDetailScreen';

export function PasswordDetailScreen({ route }: StaticScreenProps<{ recordId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordId } = route.params;
  return (
    <RecordLoader type="password" recordId={recordId}>
      {(item) => (
        <VaultDetailScreen
          item={item}
          title={item.title}
          tile={<InitialTile title={item.title} isLarge />}
          onEdit={() => navigation.navigate('PasswordForm', { recordId })}
        >
          {[item.username, item.password, item.url].some(Boolean) && (
            <RowPanel>
              <DetailField label={t('passwordItem.username')} value={item.username} />
              <MaskedField
                label={t('password.label')}
                value={item.password}
                footer={<StrengthMeter password={item.password} />}
              />
              <DetailField label={t('passwordItem.url')} value={item.url} />
            </RowPanel>
          )}
        </VaultDetailScreen>
      )}
    </RecordLoader>
  );
}
