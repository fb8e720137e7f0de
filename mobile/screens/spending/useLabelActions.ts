import { useTranslation } from 'react-i18next';

import type { Label } from '../../../src/spending/labels';
import { getRemovalStatus, removeLabel, unarchiveLabel } from '../../../src/spending/labelStore';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

export function useLabelActions() {
  const { t } = useTranslation();
  const { records } = useSession();
  const { promptConfirmation } = usePrompts();
  const { showToast } = useToasts();

  const [restoreLabel] = useSessionAction((label: Label) => unarchiveLabel(records, label));

  /** Says whether the label will be archived or deleted, and asks first. */
  const [requestRemoval] = useSessionAction(
    async (label: Label, name: string, onRemoved: () => void) => {
      const status = getRemovalStatus(await records.waitUntilLoaded(), label);
      if (status === 'lastOfGroup')
        return showToast({ message: t(`spendingLabel.${label.type}.lastOfGroup`), tone: 'error' });
      const isConfirmed = await promptConfirmation({
        title: t(`spendingLabel.removal.${status}.title`, { name }),
        message: t(`spendingLabel.removal.${status}.message`),
        confirmLabel: t(`spendingLabel.removal.${status}.confirm`),
        isDestructive: status === 'deleted',
      });
      if (!isConfirmed) return;
      await removeLabel(records, label);
      onRemoved();
    },
  );

  return { restoreLabel, requestRemoval };
}
