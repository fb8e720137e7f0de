import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookLock from 'lucide-react-native/icons/book-lock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { LinkRow, ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { layout } from '../../theme/layout';

const SECTIONS = [
  {
    name: 'stores',
    color: 'primary',
    rows: [
      { name: 'book', icon: BookLock },
      { name: 'settings', icon: SlidersHorizontal },
    ],
  },
  {
    name: 'sends',
    color: 'success',
    rows: [
      { name: 'noServer', icon: CloudOff },
      { name: 'sharing', icon: ArrowLeftRight },
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen onBack={navigation.goBack}>
      <View style={layout.row}>
        <Logo size={72} />
        <View style={layout.fill}>
          <AppText role="heading" variant="display">
            {t('appName')}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('about.version', { version: appConfig.expo.version })}
          </AppText>
        </View>
      </View>
      {SECTIONS.map((section) => (
        <Fragment key={section.name}>
          <SectionHeader title={t(`about.${section.name}Section`)} />
          <RowPanel>
            {section.rows.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`about.${name}Title`)}
                subtitle={t(`about.${name}Message`)}
                leading={<IconTile icon={icon} color={section.color} />}
              />
            ))}
          </RowPanel>
        </Fragment>
      ))}
      <RowPanel>
        <LinkRow
          title={t('about.licenses')}
          leading={<IconTile icon={Scale} color="purple" />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowPanel>
    </Screen>
  );
}
