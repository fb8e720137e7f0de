import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReadableFile } from '../../../src/ports/backupFiles';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { FilePanel } from './FilePanel';

export interface PickedFileProps {
  file: ReadableFile;
  isPending: boolean;
  onPickFile: () => void;
}

interface BackupFileFieldsProps extends PickedFileProps {
  form: UseFormReturn<{ password: string }>;
  onSubmit: () => void;
}

/** A picked backup and the field for its password. */
export function BackupFileFields({
  form,
  file,
  isPending,
  onPickFile,
  onSubmit,
}: BackupFileFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FilePanel
        file={file}
        action={
          <IconButton
            icon={FolderOpen}
            label={t('restore.pickAnother')}
            isDisabled={isPending}
            onPress={onPickFile}
          />
        }
      />
      <FormTextField
        form={form}
        name="password"
        label={t('backup.passwordLabel')}
        isSecret
        autoFocus
        rules={{ required: t('restore.passwordEmpty') }}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
