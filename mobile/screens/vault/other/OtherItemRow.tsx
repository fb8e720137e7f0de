import type { SummaryOf } from '../../../../src/records/record';
import { InitialTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';

export function OtherItemRow({ item }: { item: SummaryOf<'other'> }) {
  const { openDetail } = useDetailNavigation();
  return (
    <LinkRow
      title={item.title}
      subtitle={item.fieldNames.join(' · ')}
      maxLineCount={1}
      leading={<InitialTile title={item.title} />}
      onPress={() => openDetail('OtherItemDetail', { recordId: item.id })}
    />
  );
}
