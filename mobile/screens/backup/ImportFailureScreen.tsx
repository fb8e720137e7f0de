import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { OutcomeScreen } from './OutcomeScreen';
import { useSizeFormatter } from './useSizeFormatter';

const ICONS = { newerFormat: CircleArrowUp, insufficientStorage: HardDrive, failed: TriangleAlert };

interface ImportFailureScreenProps {
  status: keyof typeof ICONS;
  missingByteCount?: number;
  onRetry: () => void;
}

/** The failures that a restore and a received transfer have in common. */
export function ImportFailureScreen({
  status,
  missingByteCount = 0,
  onRetry,
}: ImportFailureScreenProps) {
  const { t } = useTranslation();
  const formatSize = useSizeFormatter();
  return (
    <OutcomeScreen
      icon={ICONS[status]}
      title={t(`restore.${status}.title`)}
      message={t(`restore.${status}.message`, { size: formatSize(missingByteCount) })}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
