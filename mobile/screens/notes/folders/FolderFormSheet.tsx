import { useTranslation } from 'react-i18next';

import { isSameName } from '../../../../src/notes/tags';
import { folderSchema } from '../../../../src/records/note';
import type { SummaryOf } from '../../../../src/records/record';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRecycleBinActions } from '../../../hooks/useRecycleBinActions';
import { useSession } from '../../../state/services';

interface FolderFormSheetProps {
  /** Undefined for a new folder. */
  folder: SummaryOf<'folder'> | undefined;
  onCreate?: (folderId: string) => void;
  onClose: () => void;
}

export function FolderFormSheet({ folder, onCreate, onClose }: FolderFormSheetProps) {
  const { t } = useTranslation();
  const { records } = useSession();
  const { deleteRecord } = useRecycleBinActions();

  async function isNameAvailable({ name }: { name: string }) {
    const lists = await records.waitUntilLoaded();
    return !lists.folder.some((other) => other.id !== folder?.id && isSameName(other.name, name));
  }

  const { form, saveForm, requestClose, closeForm } = useDraftForm({
    formName: 'folder',
    recordId: folder?.id,
    initialValues: { name: folder?.name ?? '' },
    schema: folderSchema
      .pick({ name: true })
      .refine(isNameAvailable, { path: ['name'], error: t('folders.duplicate') }),
    async saveValues(recordId, { name }, draftKey) {
      const result = await records.saveRecord(recordId, { type: 'folder', name }, draftKey);
      if (!folder) onCreate?.(recordId);
      return result;
    },
    onClose,
  });

  return (
    <Sheet title={t(folder ? 'folders.edit' : 'folders.new')} onClose={requestClose}>
      <FormTextField
        form={form}
        name="name"
        label={t('folders.name')}
        autoFocus={!folder}
        returnKeyType="done"
        onSubmitEditing={() => saveForm()}
      />
      <Button label={t('common.save')} shortcut="save" onPress={saveForm} />
      {folder && (
        <>
          <Button
            variant="danger"
            label={t('folders.delete')}
            onPress={() => deleteRecord(folder.id, closeForm)}
          />
          <AppText variant="detail" color="textSecondary" align="center">
            {t('folders.deleteHint')}
          </AppText>
        </>
      )}
    </Sheet>
  );
}
