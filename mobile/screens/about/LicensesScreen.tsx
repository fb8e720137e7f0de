import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PanelSegment } from '../../components/Panel';
import { useBottomInset } from '../../components/scaffold/BottomBar';
import { Screen } from '../../components/scaffold/Screen';
import { VirtualList } from '../../components/VirtualList';
import licensesByPackage from './licenses.json';

const PACKAGES = Object.entries(licensesByPackage);

export function LicensesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  return (
    <Screen title={t('about.licenses')} onBack={navigation.goBack} isScrollable={false}>
      <VirtualList
        data={PACKAGES}
        keyExtractor={([name]) => name}
        // No row takes focus, so a keyboard scrolls the list itself.
        tabIndex={0}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: [name, license], index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === PACKAGES.length - 1}>
            <ListRow title={name} subtitle={license} />
          </PanelSegment>
        )}
      />
    </Screen>
  );
}
