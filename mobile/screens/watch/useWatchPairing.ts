import { useTranslation } from 'react-i18next';

import { pairWatch, unpairWatch } from '../../../src/watch/watchPairing';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';
import { useDefaultCurrency } from '../spending/useDefaultCurrency';

export function useWatchPairing() {
  const { t } = useTranslation();
  const session = useSession();
  const currency = useDefaultCurrency();
  const { promptConfirmation, promptPassword } = usePrompts();
  const { showToast } = useToasts();
  const isPaired = useDeviceSettings().watchPairing !== null;

  function confirmDecoyRisk() {
    return promptConfirmation({
      title: t('watch.decoyTitle'),
      message: t('watch.decoyMessage'),
      confirmLabel: t('watch.decoyConfirm'),
    });
  }

  const [requestPairing] = useSessionAction(async () => {
    if (session.getMetadata().decoy && !(await confirmDecoyRisk())) return;
    if (!(await promptPassword({ title: t('watch.pair') }))) return;
    await pairWatch(session, currency);
    showToast({ message: t('watch.paired') });
  });

  const [requestUnpairing] = useSessionAction(async () => {
    const isConfirmed = await promptConfirmation({
      title: t('watch.unpairTitle'),
      message: t('watch.unpairMessage'),
      confirmLabel: t('watch.unpairConfirm'),
    });
    if (isConfirmed) await unpairWatch(session.device);
  });

  return { isPaired, requestPairing, requestUnpairing };
}
