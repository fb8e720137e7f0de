import Asterisk from 'lucide-react-native/icons/asterisk';
import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import type { VaultSection, VaultSummary } from '../../../src/vault/vaultSections';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { PanelSegment } from '../../components/Panel';
import type { CreateAction } from '../../components/scaffold/TabBar';
import { TabScrollView, useTabContentPadding } from '../../components/scaffold/TabScreen';
import { VirtualList } from '../../components/VirtualList';
import { useIsRecordOpen } from '../../hooks/useDetailNavigation';
import { usePagedList } from '../../hooks/usePagedList';
import { useLoadStatus } from '../../hooks/useSummaries';
import { CardRow } from './card/CardRow';
import { DocumentRow } from './document/DocumentRow';
import { OtherItemRow } from './other/OtherItemRow';
import { PasswordRow } from './password/PasswordRow';
import { useVaultItems } from './useVaultItems';

const SECTION_ICONS = { password: KeyRound, card: CreditCard, document: IdCard, other: Asterisk };

interface VaultRowProps {
  item: VaultSummary;
  isFirst: boolean;
  isLast: boolean;
}

function VaultRow({ item, isFirst, isLast }: VaultRowProps) {
  const isSelected = useIsRecordOpen(item.id);
  if (item.type === 'card') return <CardRow card={item} isSelected={isSelected} />;
  return (
    <PanelSegment isFirst={isFirst} isLast={isLast} isSelected={isSelected}>
      {item.type === 'password' && <PasswordRow item={item} />}
      {item.type === 'document' && <DocumentRow item={item} />}
      {item.type === 'other' && <OtherItemRow item={item} />}
    </PanelSegment>
  );
}

interface VaultListProps {
  section: VaultSection;
  query: string;
  createAction: CreateAction;
}

function EmptyList({ section, query, createAction }: VaultListProps) {
  const { t } = useTranslation();
  if (useLoadStatus() === 'loading') return <LoadingState />;
  if (query !== '')
    return (
      <EmptyState
        icon={Search}
        title={t('vault.noResultsTitle')}
        message={t('vault.noResultsMessage')}
      />
    );
  return (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`vault.sections.${section}.emptyTitle`)}
      message={t(`vault.sections.${section}.emptyMessage`)}
      action={{ ...createAction, icon: Plus }}
    />
  );
}

export function VaultList({ section, query, createAction }: VaultListProps) {
  const contentPadding = useTabContentPadding();
  const items = useVaultItems(section, query);
  const pagedList = usePagedList(items);

  if (items.length === 0)
    return (
      <TabScrollView>
        <EmptyList section={section} query={query} createAction={createAction} />
      </TabScrollView>
    );
  return (
    <VirtualList
      {...pagedList}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
      renderItem={({ item, index }) => (
        <VaultRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
      )}
    />
  );
}
