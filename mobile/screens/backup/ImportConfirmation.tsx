import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countInventory,
  listInventory,
  type Manifest,
  sumRecordCounts,
} from '../../../src/backup/manifest';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/scaffold/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSessionSelector } from '../../state/sessionStore';
import { CountsTable } from './CountsTable';
import { useTimestampFormatter } from './useTimestampFormatter';

export type ImportSource = 'backup' | 'device';

interface ImportConfirmationProps {
  source: ImportSource;
  manifest: Manifest;
  onResolve: (isConfirmed: boolean) => void;
}

/** Shows both books' counts before one replaces the other. */
export function ImportConfirmation({ source, manifest, onResolve }: ImportConfirmationProps) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const { lists, loadStatus, damagedRecordCount } = useSessionSelector((state) => state.records);
  const currentCounts = useMemo(() => countInventory(listInventory(lists)), [lists]);
  const isEmpty =
    loadStatus === 'loaded' && sumRecordCounts(currentCounts) + damagedRecordCount === 0;
  useKeepAwake();

  return (
    <Screen
      title={t(isEmpty ? `restore.${source}.title` : 'restore.replaceTitle')}
      subtitle={t(`restore.${source}.message`, formatTimestamp(manifest.createdAt))}
      onBack={() => onResolve(false)}
      footer={
        <Button
          variant={isEmpty ? 'primary' : 'danger'}
          label={t(isEmpty ? `restore.${source}.confirm` : 'restore.replace')}
          isDisabled={loadStatus === 'loading'}
          onPress={() => onResolve(true)}
        />
      }
    >
      {!isEmpty && <Notice message={t('restore.replaceWarning')} />}
      {loadStatus === 'loading' ? (
        <LoadingState />
      ) : (
        <CountsTable
          columns={[
            { title: t('restore.currentColumn'), counts: currentCounts },
            { title: t(`restore.${source}.column`), counts: manifest },
          ]}
        />
      )}
      <Notice icon={ShieldCheck} color="textSecondary" message={t('restore.lockUnchanged')} />
    </Screen>
  );
}
