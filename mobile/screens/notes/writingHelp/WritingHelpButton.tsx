import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { appendQuote, type WritingTask } from '../../../../src/notes/writingHelp';
import { IconButton } from '../../../components/IconButton';
import { useAdapters } from '../../../state/services';
import type { NoteForm } from '../editor/useNoteForm';
import { WritingHelpSheet } from './WritingHelpSheet';

/** Renders nothing on a device without a text model. Its sheet is not restored after a lock. */
export function WritingHelpButton({ form }: { form: NoteForm }) {
  const { t } = useTranslation();
  const { textModel } = useAdapters();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => void textModel?.isAvailable().then(setIsAvailable), [textModel]);

  function insertResult(task: WritingTask, text: string) {
    if (task === 'suggestTitle') form.setValue('title', text);
    else form.setValue('body', appendQuote(form.getValues('body'), text));
    setIsOpen(false);
  }

  if (!textModel || !isAvailable) return null;
  return (
    <>
      <IconButton
        icon={BookOpenText}
        color="primary"
        label={t('writingHelp.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WritingHelpSheet
          model={textModel}
          body={form.getValues('body')}
          onInsert={insertResult}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
