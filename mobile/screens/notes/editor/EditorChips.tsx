import FaceSlightlySmilingPlus from 'lucide-react-native/icons/face-slightly-smiling-plus';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNoteSealed } from '../../../../src/notes/noteAccess';
import { Chip } from '../../../components/Chip';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import { layout } from '../../../theme/layout';
import { useFolder } from '../folders/useFolder';
import { MOOD_APPEARANCES } from '../moods';
import type { EditorSheetName } from './useEditorSheet';
import type { NoteForm } from './useNoteForm';

interface EditorChipsProps {
  form: NoteForm;
  onOpenSheet: (name: EditorSheetName) => void;
}

export function EditorChips({ form, onOpenSheet }: EditorChipsProps) {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const today = useToday();
  const [mood, folderId, tags, isLocked, capsuleOpenAt] = useWatch({
    control: form.control,
    name: ['mood', 'folderId', 'tags', 'locked', 'capsuleOpenAt'],
  });
  const folder = useFolder(folderId);

  /** A chip shows its value, or its field's name while it has none. */
  function getFieldProps(sheetName: 'mood' | 'folder' | 'tags', value: string | null | undefined) {
    const field = t(`notes.fields.${sheetName}`);
    return {
      label: value ?? field,
      accessibilityLabel: value ? t('notes.fieldValue', { field, value }) : field,
      onPress: () => onOpenSheet(sheetName),
    };
  }

  return (
    <View style={layout.wrap}>
      <Chip
        icon={FaceSlightlySmilingPlus}
        {...(mood && MOOD_APPEARANCES[mood])}
        {...getFieldProps('mood', mood && t(`mood.${mood}`))}
        isSelected={mood !== null}
      />
      <Chip icon={Folder} {...getFieldProps('folder', folder?.name)} />
      <Chip icon={Hash} {...getFieldProps('tags', tags[0])} />
      {tags.length > 1 && (
        <Chip {...getFieldProps('tags', t('tags.overflow', { tagCount: tags.length - 1 }))} />
      )}
      {isLocked && <Chip icon={Lock} label={t('noteLock.locked')} />}
      {capsuleOpenAt && isNoteSealed({ capsuleOpenAt }, today) && (
        <Chip
          icon={Hourglass}
          color="purple"
          isSelected
          label={t('capsule.opensOn', { date: formatDay(capsuleOpenAt, 'dayMonthYear') })}
          onPress={() => onOpenSheet('capsule')}
        />
      )}
    </View>
  );
}
