import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { restorePurchaseFromBackup } from '../../../src/billing/backupPurchase';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSession } from '../../state/services';
import { BackupFileFields } from '../backup/BackupFileFields';
import { usePickedBackupFile } from '../backup/usePickedBackupFile';

export function BackupPurchaseForm({ onRestored }: { onRestored: () => void }) {
  const { t } = useTranslation();
  const { device } = useSession();
  const form = useForm({ defaultValues: { password: '' } });
  const { file, pickFile } = usePickedBackupFile(form.clearErrors);

  const [submitForm, isPending] = useSessionAction(() =>
    form.handleSubmit(async ({ password }) => {
      if (!file) return;
      const { status } = await restorePurchaseFromBackup(device, file, password);
      if (status === 'restored') onRestored();
      else form.setError('password', { message: t(`backupPurchase.${status}`) });
    })(),
  );

  return (
    <>
      <AppText color="textSecondary">{t('backupPurchase.message')}</AppText>
      {file ? (
        <>
          <BackupFileFields
            form={form}
            file={file}
            isPending={isPending}
            onPickFile={pickFile}
            onSubmit={submitForm}
          />
          <Button label={t('restore.open')} isLoading={isPending} onPress={submitForm} />
        </>
      ) : (
        <Button icon={FolderOpen} label={t('restore.pick')} onPress={pickFile} />
      )}
    </>
  );
}
