import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordOf, RecordType } from '../../src/records/record';
import { useRecord } from '../hooks/useRecord';
import { EmptyState, LoadingState } from './EmptyState';
import { Screen } from './scaffold/Screen';

interface RecordLoaderProps<Type extends RecordType> {
  type: Type;
  recordId: string;
  children: (record: RecordOf<Type>) => ReactNode;
}

/** Renders a record's screen once it is read, or the loading, missing or damaged screen. */
export function RecordLoader<Type extends RecordType>({
  type,
  recordId,
  children,
}: RecordLoaderProps<Type>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useRecord(type, recordId);
  if (result.status === 'found') return children(result.record);
  return (
    <Screen onBack={navigation.goBack}>
      {result.status === 'loading' && <LoadingState />}
      {result.status === 'missing' && (
        <EmptyState
          icon={Trash}
          title={t('errors.missingTitle')}
          message={t('errors.missingMessage')}
        />
      )}
      {result.status === 'damaged' && (
        <EmptyState
          icon={TriangleAlert}
          color="warning"
          title={t('errors.damagedTitle')}
          message={t('errors.damagedMessage')}
        />
      )}
    </Screen>
  );
}
