import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClipboardIcon from 'lucide-react-native/icons/clipboard';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAdapters } from '../../state/services';
import { ShortcutList } from './ShortcutList';

const DIFFERENCES = [
  { key: 'storage', icon: HardDrive, color: 'warning' },
  { key: 'lock', icon: Lock, color: 'success' },
  { key: 'clipboard', icon: ClipboardIcon, color: 'primary' },
  { key: 'transfer', icon: ArrowLeftRight, color: 'purple' },
  { key: 'purchase', icon: ShoppingBag, color: 'primary' },
  { key: 'reminders', icon: BellOff, color: 'rose' },
] as const;

export function DesktopGuideScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keyboardShortcuts } = useAdapters();
  return (
    <Screen title={t('desktopGuide.title')} onBack={navigation.goBack}>
      {keyboardShortcuts && <ShortcutList shortcuts={keyboardShortcuts} />}
      <SectionHeader title={t('desktopGuide.differences')} />
      {/* The screen has no control below its header, and a keyboard needs one to scroll it. */}
      <View tabIndex={0}>
        <RowPanel>
          {DIFFERENCES.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} color={color} />}
              title={t(`desktopGuide.${key}.title`)}
              subtitle={t(`desktopGuide.${key}.detail`)}
            />
          ))}
        </RowPanel>
      </View>
    </Screen>
  );
}
