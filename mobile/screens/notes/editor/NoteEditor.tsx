import { useRef } from 'react';
import { Controller } from 'react-hook-form';

import type { NoteContent } from '../../../../src/notes/noteContent';
import type { RecordOf } from '../../../../src/records/record';
import { FormScreen } from '../../../components/scaffold/FormScreen';
import { FavouriteButton } from '../FavouriteButton';
import { WritingHelpButton } from '../writingHelp/WritingHelpButton';
import { BodyInput, type BodyInputHandle } from './BodyInput';
import { EditorHeading } from './EditorHeading';
import { EditorMenuButton } from './EditorMenuButton';
import { EditorSheet } from './EditorSheet';
import { FormatToolbar } from './FormatToolbar';
import { LengthNotice } from './LengthNotice';
import { useEditorSheet } from './useEditorSheet';
import { useNoteForm } from './useNoteForm';

interface NoteEditorProps {
  savedNote?: RecordOf<'note'>;
  initialValues: NoteContent;
  /** An offset in `initialValues.body`. The cursor starts at the end of any other text. */
  cursorOffset?: number;
}

/** Subscribes to no form value itself, so typing re-renders only the input. */
export function NoteEditor({ savedNote, initialValues, cursorOffset }: NoteEditorProps) {
  const draftForm = useNoteForm(savedNote, initialValues);
  const { form } = draftForm;
  const { sheetName, openSheet, closeSheet } = useEditorSheet(draftForm.draftKey);
  const bodyRef = useRef<BodyInputHandle>(null);

  return (
    <FormScreen
      draftForm={draftForm}
      actions={
        <>
          <Controller
            control={form.control}
            name="favourite"
            render={({ field }) => (
              <FavouriteButton isFavourite={field.value} onChange={field.onChange} />
            )}
          />
          <EditorMenuButton draftForm={draftForm} savedNote={savedNote} onOpenSheet={openSheet} />
        </>
      }
      footer={
        <>
          <LengthNotice form={form} />
          <FormatToolbar onFormat={(transform) => bodyRef.current?.transformText(transform)}>
            <WritingHelpButton form={form} />
          </FormatToolbar>
        </>
      }
    >
      <EditorHeading
        form={form}
        onOpenSheet={openSheet}
        onSubmitTitle={() => bodyRef.current?.focus()}
      />
      <BodyInput
        ref={bodyRef}
        form={form}
        initialCursorOffset={
          form.getValues('body') === initialValues.body ? cursorOffset : undefined
        }
        autoFocus={sheetName === null}
      />
      {sheetName && <EditorSheet name={sheetName} form={form} onClose={closeSheet} />}
    </FormScreen>
  );
}
