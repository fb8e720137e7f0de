import { StyleSheet } from 'react-native';

import { AppText } from '../../mobile/components/AppText';
import { BareTextInput } from '../../mobile/components/form/BareTextInput';
import { Touchable } from '../../mobile/components/Touchable';
import { layout } from '../../mobile/theme/layout';
import { palettes, radii, sizes, spacing } from '../../mobile/theme/tokens';
import { type CaptureContent, MAX_CAPTURE_TEXT_LENGTH } from '../../src/watch/capture';
import { BackHeader } from '../components/BackHeader';
import { WatchScrollView } from '../components/WatchScrollView';
import { useLabels } from '../labels';

interface NoteScreenProps {
  text: string;
  onChange: (text: string) => void;
  onSave: (content: CaptureContent) => void;
  onBack: () => void;
}

export function NoteScreen({ text, onChange, onSave, onBack }: NoteScreenProps) {
  const labels = useLabels();
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_CAPTURE_TEXT_LENGTH;
  return (
    <WatchScrollView>
      <BackHeader onBack={onBack}>
        <AppText role="heading" variant="labelStrong" style={layout.shrink}>
          {labels.note}
        </AppText>
      </BackHeader>
      <BareTextInput
        label={labels.note}
        placeholder={labels.notePlaceholder}
        variant="detail"
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      {isTooLong ? (
        <AppText role="alert" variant="detail" color="danger" align="center">
          {labels.tooLong}
        </AppText>
      ) : (
        <Touchable
          disabled={trimmedText === ''}
          onPress={() => onSave({ kind: 'note', text: trimmedText })}
          style={[layout.center, styles.saveButton]}
        >
          <AppText variant="title" color="onPrimary">
            {labels.save}
          </AppText>
        </Touchable>
      )}
    </WatchScrollView>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 80,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: palettes.dark.border,
    backgroundColor: palettes.dark.surface,
  },
  saveButton: {
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: palettes.dark.primary,
  },
});
