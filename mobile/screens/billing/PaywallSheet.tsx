import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { RowPanel } from '../../components/Panel';
import { Sheet } from '../../components/sheet/Sheet';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useAdapters } from '../../state/services';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { NoStoreActions } from './NoStoreActions';
import { StoreActions } from './StoreActions';
import { useRemainingFreeItemCount } from './useRemainingFreeItemCount';

const BENEFITS = [
  { name: 'unlimited', icon: InfinityIcon, color: 'primary' },
  { name: 'transfer', icon: ArrowLeftRight, color: 'success' },
  { name: 'payOnce', icon: BadgeCheck, color: 'purple' },
] as const;

/** Resolves to true once the purchase is recorded, whether it was bought, restored or pending. */
export function PaywallSheet({ onResolve }: { onResolve: (isPurchased: boolean) => void }) {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const { purchased } = useDeviceSettings();
  const isLimitReached = useRemainingFreeItemCount() === 0;

  useEffect(() => {
    if (purchased) onResolve(true);
  }, [purchased, onResolve]);

  return (
    <Sheet
      title={t('paywall.title')}
      isTitleHidden
      onClose={() => onResolve(false)}
      footer={
        <>
          {billing ? <StoreActions billing={billing} /> : <NoStoreActions />}
          <AppText variant="caption" color="textSecondary" align="center">
            {t('paywall.alwaysFree')}
          </AppText>
        </>
      }
    >
      <View style={[layout.stack, styles.heading]}>
        <Logo size={72} hasGlow />
        <AppText role="heading" variant="heading" align="center">
          {t('paywall.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(isLimitReached ? 'paywall.limitMessage' : 'paywall.message')}
        </AppText>
      </View>
      <RowPanel isInset>
        {BENEFITS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            title={t(`paywall.${name}`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </RowPanel>
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xxl } });
