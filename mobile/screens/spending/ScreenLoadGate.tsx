import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/scaffold/Screen';
import { useLoadStatus } from '../../hooks/useSummaries';

/** Renders a screen once every summary is loaded. Until then the list of labels may be partial. */
export function ScreenLoadGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadStatus = useLoadStatus();
  if (loadStatus === 'loaded') return children;
  return (
    <Screen onBack={navigation.goBack}>
      {loadStatus === 'loading' ? <LoadingState /> : <Notice message={t('errors.loadFailed')} />}
    </Screen>
  );
}
