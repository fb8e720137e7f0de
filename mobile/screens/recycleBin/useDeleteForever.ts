import { useTranslation } from 'react-i18next';

import { deletePermanently } from '../../../src/recycleBin/recycleBin';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';

/** Asks under `title`, then removes the records from the recycle bin permanently. */
export function useDeleteForever(): (title: string, recordIds: string[]) => void {
  const { t } = useTranslation();
  const { records } = useSession();
  const { promptConfirmation } = usePrompts();

  const [deleteForever] = useSessionAction(async (title: string, recordIds: string[]) => {
    const isConfirmed = await promptConfirmation({
      title,
      message: t('recycleBin.deleteMessage', { count: recordIds.length }),
      confirmLabel: t('recycleBin.deleteForever'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePermanently(records, recordIds);
  });
  return deleteForever;
}
