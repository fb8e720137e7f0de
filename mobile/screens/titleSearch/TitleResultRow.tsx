import { useNavigation } from '@react-navigation/native';

import { joinPhrases } from '../../../src/common/phrases';
import type { SearchableSummary } from '../../../src/search/titleIndex';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSummaryDescriber } from '../records/useSummaryDescriber';

const DETAIL_ROUTES = {
  note: 'NoteDetail',
  password: 'PasswordDetail',
  card: 'CardDetail',
  document: 'DocumentDetail',
  other: 'OtherItemDetail',
} as const;

export function TitleResultRow({ summary }: { summary: SearchableSummary }) {
  const navigation = useNavigation();
  const formatDay = useDateFormatter();
  const describeSummary = useSummaryDescriber();
  const { icon, color, title, typeName } = describeSummary(summary);
  const date = summary.type === 'note' && formatDay(summary.date, 'dayMonthYear');
  return (
    <LinkRow
      title={title}
      subtitle={joinPhrases([typeName, date])}
      maxLineCount={2}
      leading={<IconTile icon={icon} color={color} />}
      onPress={() => navigation.navigate(DETAIL_ROUTES[summary.type], { recordId: summary.id })}
    />
  );
}
