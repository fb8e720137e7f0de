import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { completeLineBreak } from '../../../../src/notes/markdown/lineBreak';
import type { TextRange } from '../../../../src/notes/markdown/lines';
import { createCursor, type EditorState } from '../../../../src/notes/markdown/textEdit';
import { BareTextInput } from '../../../components/form/BareTextInput';
import type { NoteForm } from './useNoteForm';

export type TextTransform = (state: EditorState) => EditorState;

export interface BodyInputHandle {
  focus: () => void;
  transformText: (transform: TextTransform) => void;
}

interface BodyInputProps {
  ref: Ref<BodyInputHandle>;
  form: NoteForm;
  /** Defaults to the end of the text. */
  initialCursorOffset: number | undefined;
  autoFocus: boolean;
}

export function BodyInput({ ref, form, initialCursorOffset, autoFocus }: BodyInputProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'body' }).field;
  const inputRef = useRef<TextInput>(null);
  const initialSelection = createCursor(initialCursorOffset ?? value.length);
  const selectionRef = useRef(initialSelection);
  // A selection that stays controlled makes the cursor jump, so it is released at the next event.
  const [requestedSelection, setRequestedSelection] = useState<TextRange | undefined>(
    initialSelection,
  );

  function trackSelection(selection: TextRange) {
    selectionRef.current = selection;
    setRequestedSelection(undefined);
  }

  function replaceState({ text, selection }: EditorState) {
    selectionRef.current = selection;
    setRequestedSelection(selection);
    onChange(text);
  }

  function changeText(text: string) {
    const previousText = form.getValues('body');
    // The change event precedes its selection event, so the new cursor is computed from the old.
    const selection = createCursor(selectionRef.current.end + text.length - previousText.length);
    const nextState = completeLineBreak(previousText, { text, selection });
    if (nextState.text !== text) return replaceState(nextState);
    trackSelection(selection);
    onChange(text);
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    transformText(transform) {
      inputRef.current?.focus();
      replaceState(transform({ text: form.getValues('body'), selection: selectionRef.current }));
    },
  }));

  return (
    <BareTextInput
      ref={inputRef}
      label={t('notes.body')}
      placeholder={t('notes.bodyPlaceholder')}
      variant="noteBody"
      multiline
      scrollEnabled={false}
      autoFocus={autoFocus}
      value={value}
      selection={requestedSelection}
      onChangeText={changeText}
      onSelectionChange={({ nativeEvent }) => trackSelection(nativeEvent.selection)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { flexGrow: 1, flexShrink: 0, minHeight: 120 } });
