import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { type OutcomeActions, OutcomeScreen } from '../backup/OutcomeScreen';

const ICONS = {
  noNetwork: WifiOff,
  expired: TimerOff,
  unreachable: SearchX,
  declined: Hand,
  connectionLost: Unplug,
  unconfirmed: CircleQuestionMark,
  failed: TriangleAlert,
};

export function TransferFailureScreen({
  status,
  ...actions
}: OutcomeActions & { status: keyof typeof ICONS }) {
  const { t } = useTranslation();
  return (
    <OutcomeScreen
      icon={ICONS[status]}
      title={t(`transfer.failures.${status}.title`)}
      message={t(`transfer.failures.${status}.message`)}
      {...actions}
    />
  );
}
