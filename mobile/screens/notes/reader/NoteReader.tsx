import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { parseBlocks } from '../../../../src/notes/markdown/blocks';
import type { RecordOf } from '../../../../src/records/record';
import { Button } from '../../../components/Button';
import { useBottomInset } from '../../../components/scaffold/BottomBar';
import { Screen } from '../../../components/scaffold/Screen';
import { VirtualList } from '../../../components/VirtualList';
import { FavouriteButton } from '../FavouriteButton';
import { createDeleteItem, createLockItem, NoteMenuButton } from '../NoteMenuButton';
import { MarkdownBlock } from './MarkdownBlock';
import { NoteHeading } from './NoteHeading';
import { useNoteActions } from './useNoteActions';

interface NoteReaderProps {
  note: RecordOf<'note'>;
  onEdit: (cursorOffset: number) => void;
}

/** A formatted note. Its blocks are virtualised, so only the visible ones are lexed and laid out. */
export function NoteReader({ note, onEdit }: NoteReaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const { setFavourite, toggleLock, deleteNote } = useNoteActions(note);
  const blocks = useMemo(() => parseBlocks(note.body), [note.body]);

  return (
    <Screen
      isScrollable={false}
      onBack={navigation.goBack}
      actions={
        <>
          <FavouriteButton isFavourite={note.favourite} onChange={setFavourite} />
          <NoteMenuButton
            items={[createLockItem(t, note.locked, toggleLock), createDeleteItem(t, deleteNote)]}
          />
          <Button isCompact label={t('common.edit')} onPress={() => onEdit(note.body.length)} />
        </>
      }
    >
      <VirtualList
        data={blocks}
        keyExtractor={(block) => String(block.start)}
        getItemType={(block) => block.type}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={<NoteHeading note={note} />}
        renderItem={({ item }) => (
          <MarkdownBlock block={item} recordId={note.id} onEdit={() => onEdit(item.end)} />
        )}
      />
    </Screen>
  );
}
