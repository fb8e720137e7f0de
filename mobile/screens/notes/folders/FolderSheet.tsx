import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countOccurrences } from '../../../../src/common/frequency';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowPanel } from '../../../components/Panel';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocale } from '../../../hooks/useLocale';
import { useSummaries } from '../../../hooks/useSummaries';
import { createViewStateHook } from '../../../hooks/viewState';
import { FolderFormSheet } from './FolderFormSheet';
import { useFolder } from './useFolder';

const NEW_FOLDER = 'new';

/** The id of the folder whose form is open, `NEW_FOLDER`, or null. */
const useFormTarget = createViewStateHook<string | null>('notes.folderForm', null);

interface FolderSheetProps {
  /** Labels the row that selects null. */
  noFolderLabel: string;
  selectedId: string | null;
  onSelect: (folderId: string | null) => void;
  onCreate?: (folderId: string) => void;
  onClose: () => void;
}

function useSortedFolders() {
  const locale = useLocale();
  const folders = useSummaries('folder');
  const notes = useSummaries('note');
  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    const noteCounts = countOccurrences(notes.map(({ folderId }) => folderId));
    return folders
      .map(({ id, name }) => ({ id, name, noteCount: noteCounts.get(id) ?? 0 }))
      .sort((left, right) => collator.compare(left.name, right.name));
  }, [folders, notes, locale]);
}

/** Chooses a folder, and creates, renames and deletes them. */
export function FolderSheet({
  noFolderLabel,
  selectedId,
  onSelect,
  onCreate,
  onClose,
}: FolderSheetProps) {
  const { t } = useTranslation();
  const folders = useSortedFolders();
  const [formTarget, setFormTarget] = useFormTarget();
  const editedFolder = useFolder(formTarget);
  const selectedFolder = useFolder(selectedId);

  function getOptionProps(folderId: string | null) {
    const isSelected = folderId === (selectedFolder?.id ?? null);
    return {
      role: 'radio' as const,
      'aria-checked': isSelected,
      trailing: isSelected && <Icon icon={Check} color="primary" />,
      onPress() {
        onSelect(folderId);
        onClose();
      },
    };
  }

  return (
    <>
      <Sheet
        title={t('folders.title')}
        onClose={onClose}
        footer={
          <Button
            variant="outlined"
            icon={Plus}
            label={t('folders.new')}
            onPress={() => setFormTarget(NEW_FOLDER)}
          />
        }
      >
        <RowPanel>
          <ListRow
            {...getOptionProps(null)}
            title={noFolderLabel}
            leading={<IconTile icon={NotebookPen} color="textSecondary" />}
          />
          {folders.map(({ id, name, noteCount }) => (
            <ListRow
              key={id}
              {...getOptionProps(id)}
              title={name}
              subtitle={t('notes.count', { count: noteCount })}
              maxLineCount={2}
              leading={<IconTile icon={Folder} />}
              action={
                <IconButton
                  icon={Pencil}
                  label={t('folders.editNamed', { name })}
                  onPress={() => setFormTarget(id)}
                />
              }
            />
          ))}
        </RowPanel>
      </Sheet>
      {(formTarget === NEW_FOLDER || editedFolder) && (
        <FolderFormSheet
          folder={editedFolder}
          onCreate={onCreate}
          onClose={() => setFormTarget(null)}
        />
      )}
    </>
  );
}
