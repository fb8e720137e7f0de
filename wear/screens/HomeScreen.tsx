import Feather from 'lucide-react-native/icons/feather';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import { AppText } from '../../mobile/components/AppText';
import { Logo } from '../../mobile/components/Logo';
import { layout } from '../../mobile/theme/layout';
import { formatNumber } from '../../src/common/numberFormat';
import { WatchButton } from '../components/WatchButton';
import { WatchScrollView } from '../components/WatchScrollView';
import { useLabels } from '../labels';

interface HomeScreenProps {
  pendingCount: number;
  locale: string;
  isLocking: boolean;
  onOpenRoute: (route: 'note' | 'spending') => void;
  onLock: () => void;
}

export function HomeScreen({
  pendingCount,
  locale,
  isLocking,
  onOpenRoute,
  onLock,
}: HomeScreenProps) {
  const labels = useLabels();
  return (
    <WatchScrollView>
      <View style={[layout.row, layout.center]}>
        <Logo size={24} />
        {pendingCount > 0 && (
          <AppText variant="caption" color="warning">
            {labels.pending.replace('{{total}}', formatNumber(pendingCount, locale))}
          </AppText>
        )}
      </View>
      <WatchButton
        icon={Feather}
        color="primary"
        label={labels.note}
        onPress={() => onOpenRoute('note')}
      />
      <WatchButton
        icon={Wallet}
        color="success"
        label={labels.spending}
        onPress={() => onOpenRoute('spending')}
      />
      <WatchButton
        icon={Lock}
        color="rose"
        label={isLocking ? labels.locking : labels.lock}
        onPress={onLock}
      />
    </WatchScrollView>
  );
}
