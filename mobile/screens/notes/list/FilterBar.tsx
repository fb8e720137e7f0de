import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EMPTY_FILTER, isFilterEmpty } from '../../../../src/notes/noteList';
import { Chip } from '../../../components/Chip';
import { createViewStateHook } from '../../../hooks/viewState';
import { spacing } from '../../../theme/tokens';
import { FolderSheet } from '../folders/FolderSheet';
import { useFolder } from '../folders/useFolder';
import { useNoteFilter } from './listState';
import { TagFilterSheet } from './TagFilterSheet';

const useOpenSheet = createViewStateHook<'folder' | 'tag' | null>('notes.filterSheet', null);

export function FilterBar() {
  const { t } = useTranslation();
  const [filter, setFilter] = useNoteFilter();
  const [openSheet, setOpenSheet] = useOpenSheet();
  const folder = useFolder(filter.folderId);

  function getPickerProps(sheetName: 'folder' | 'tag', value: string | null) {
    const field = t(`notes.fields.${sheetName}`);
    return {
      label: value ?? field,
      accessibilityLabel: value
        ? t('notes.filteredBy', { value })
        : t(`notes.filterBy.${sheetName}`),
      isSelected: value !== null,
      onPress: () => setOpenSheet(sheetName),
    };
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label={t('notes.all')}
        isSelected={isFilterEmpty(filter)}
        onPress={() => setFilter(EMPTY_FILTER)}
      />
      <Chip
        role="checkbox"
        icon={Star}
        label={t('notes.favourites')}
        isSelected={filter.isFavouriteOnly}
        onPress={() => setFilter({ ...filter, isFavouriteOnly: !filter.isFavouriteOnly })}
      />
      <Chip icon={Folder} {...getPickerProps('folder', folder?.name ?? null)} />
      <Chip icon={Hash} {...getPickerProps('tag', filter.tag)} />
      {openSheet === 'folder' && (
        <FolderSheet
          noFolderLabel={t('folders.all')}
          selectedId={filter.folderId}
          onSelect={(folderId) => setFilter({ ...filter, folderId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'tag' && (
        <TagFilterSheet
          selectedTag={filter.tag}
          onSelect={(tag) => setFilter({ ...filter, tag })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the chips scroll to the screen's edge, and cancel their touch padding.
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
