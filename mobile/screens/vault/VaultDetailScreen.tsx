import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toCalendarDay } from '../../../src/common/calendarDay';
import type { BaseRecord } from '../../../src/records/baseRecord';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { MaskedField } from '../../components/secret/MaskedField';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecycleBinActions } from '../../hooks/useRecycleBinActions';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

interface VaultDetailScreenProps extends PropsWithChildren {
  item: BaseRecord & { note?: string };
  title: string;
  tile?: ReactNode;
  onEdit: () => void;
}

/** The frame of a vault item's detail: its title, when it changed, its note, Delete and Edit. */
export function VaultDetailScreen({ item, title, tile, onEdit, children }: VaultDetailScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDateFormatter();
  const { deleteRecord } = useRecycleBinActions();
  const date = formatDay(toCalendarDay(new Date(item.updatedAt)), 'dayMonthYear');
  return (
    <Screen
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={() => deleteRecord(item.id, navigation.goBack)}
          />
          <Button isCompact variant="outlined" label={t('common.edit')} onPress={onEdit} />
        </>
      }
    >
      <View style={[layout.row, styles.heading]}>
        {tile}
        <View style={layout.fill}>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('vault.changed', { date })}
          </AppText>
        </View>
      </View>
      {children}
      {item.note ? (
        <RowPanel>
          <MaskedField
            label={t('common.note')}
            value={item.note}
            revealedContent={<AppText>{item.note}</AppText>}
          />
        </RowPanel>
      ) : null}
      <View style={styles.toastClearance} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, padding: spacing.xs, paddingBottom: spacing.md },
  toastClearance: { height: 68 },
});
