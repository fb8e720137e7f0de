import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '../../../../src/language/textDirection';
import type { NoteContent } from '../../../../src/notes/noteContent';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { DirectionView } from '../../../components/DirectionView';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';
import { useFolder } from '../folders/useFolder';
import { MOOD_APPEARANCES } from '../moods';
import { useNoteDateLabel } from '../useNoteDateLabel';

export function NoteHeading({ note }: { note: NoteContent }) {
  const { t } = useTranslation();
  const dateLabel = useNoteDateLabel(note);
  const folder = useFolder(note.folderId);
  return (
    <View style={styles.heading}>
      <AppText variant="label" color="textSecondary">
        {dateLabel}
      </AppText>
      {note.title !== '' && (
        <DirectionView direction={getTextDirection(note.title)}>
          <AppText role="heading" variant="display">
            {note.title}
          </AppText>
        </DirectionView>
      )}
      <View style={layout.wrap}>
        {note.mood && (
          <Chip {...MOOD_APPEARANCES[note.mood]} label={t(`mood.${note.mood}`)} isSelected />
        )}
        {folder && <Chip icon={Folder} label={folder.name} />}
        {note.tags.map((tag) => (
          <Chip key={tag} icon={Hash} label={tag} />
        ))}
        {note.locked && <Chip icon={Lock} label={t('noteLock.locked')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, paddingBottom: spacing.md } });
