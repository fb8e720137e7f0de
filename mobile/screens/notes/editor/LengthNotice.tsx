import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NoteContent } from '../../../../src/notes/noteContent';
import { MAX_LINE_LENGTH } from '../../../../src/records/baseRecord';
import { MAX_BODY_LENGTH } from '../../../../src/records/note';
import { ErrorNotice } from '../../../components/Notice';
import type { NoteForm } from './useNoteForm';

/** Shown as soon as a limit is passed. The inputs have no `maxLength`, which would cut a paste. */
export function LengthNotice({ form }: { form: NoteForm }) {
  const { t } = useTranslation();

  function describeExcess({ title, body }: NoteContent): string {
    if (body.length > MAX_BODY_LENGTH)
      return t('notes.bodyTooLong', { maxLength: MAX_BODY_LENGTH });
    if (title.length > MAX_LINE_LENGTH)
      return t('notes.titleTooLong', { maxLength: MAX_LINE_LENGTH });
    return '';
  }

  return <ErrorNotice message={useWatch({ control: form.control, compute: describeExcess })} />;
}
