import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/scaffold/TabScreen';
import { useCreateMenu } from '../me/useCreateMenu';

export function RecordsTab() {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('tabs.records')}
      createAction={{ label: t('create.title'), onPress: useCreateMenu() }}
    />
  );
}
