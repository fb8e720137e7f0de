import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS, sortByDeletionTime } from '../../../src/recycleBin/retention';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { PanelSegment } from '../../components/Panel';
import { useBottomInset } from '../../components/scaffold/BottomBar';
import { Screen } from '../../components/scaffold/Screen';
import { VirtualList } from '../../components/VirtualList';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { spacing } from '../../theme/tokens';
import { useSummaryDescriber } from '../records/useSummaryDescriber';
import { DeletedItemRow } from './DeletedItemRow';
import { useDeleteForever } from './useDeleteForever';

export function RecycleBinScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const describeSummary = useSummaryDescriber();
  const deleteForever = useDeleteForever();
  const isLoading = useLoadStatus() === 'loading';
  const summaries = useSummaries('deleted');
  const items = useMemo(() => sortByDeletionTime(summaries), [summaries]);
  const message = t('recycleBin.message', { retentionDays: RETENTION_DAYS });
  const screenProps = { title: t('recycleBin.title'), onBack: navigation.goBack };

  function emptyRecycleBin() {
    const recordIds = items.map(({ id }) => id);
    deleteForever(t('recycleBin.emptyBinTitle'), recordIds);
  }

  if (isLoading || items.length === 0) {
    return (
      <Screen {...screenProps}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={Trash}
            color="success"
            title={t('recycleBin.emptyTitle')}
            message={message}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      actions={
        <Button
          isCompact
          variant="danger"
          label={t('recycleBin.emptyBin')}
          onPress={emptyRecycleBin}
        />
      }
    >
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={<AppText color="textSecondary">{message}</AppText>}
        ListHeaderComponentStyle={{ paddingBottom: spacing.lg }}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <DeletedItemRow summary={item} description={describeSummary(item)} />
          </PanelSegment>
        )}
      />
    </Screen>
  );
}
