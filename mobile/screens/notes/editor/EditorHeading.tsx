import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BareTextInput } from '../../../components/form/BareTextInput';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { sizes, spacing } from '../../../theme/tokens';
import { useNoteDateLabel } from '../useNoteDateLabel';
import { EditorChips } from './EditorChips';
import type { EditorSheetName } from './useEditorSheet';
import type { NoteForm } from './useNoteForm';

interface EditorHeadingProps {
  form: NoteForm;
  onOpenSheet: (name: EditorSheetName) => void;
  onSubmitTitle: () => void;
}

export function EditorHeading({ form, onOpenSheet, onSubmitTitle }: EditorHeadingProps) {
  const { t } = useTranslation();
  const { value: title, onChange } = useController({ control: form.control, name: 'title' }).field;
  const eventDate = useWatch({ control: form.control, name: 'eventDate' });
  const dateLabel = useNoteDateLabel({ ...form.getValues(), eventDate });

  /** The input is multiline only so that a long title wraps: a line feed moves on to the body. */
  function changeTitle(text: string) {
    if (text.includes('\n')) onSubmitTitle();
    if (text.replace('\n', '') !== title) onChange(text.replace(/\n+/g, ' '));
  }

  return (
    <View style={styles.heading}>
      <Touchable
        aria-label={t('notes.changeDateFrom', { date: dateLabel })}
        onPress={() => onOpenSheet('eventDate')}
        style={[layout.row, styles.date]}
      >
        <AppText variant="label" color="textSecondary" style={layout.shrink}>
          {dateLabel}
        </AppText>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <BareTextInput
        label={t('common.title')}
        placeholder={t('common.title')}
        variant="display"
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={title}
        onChangeText={changeTitle}
        onSubmitEditing={onSubmitTitle}
      />
      <EditorChips form={form} onOpenSheet={onOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the date's touch target, so the text stays where the reader has it.
  heading: { gap: spacing.sm, marginTop: -spacing.md },
  date: {
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
});
