import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ContentCounts, sumRecordCounts } from '../../../src/backup/manifest';
import type { SummaryLists } from '../../../src/storage/summaryIndex';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowPanel } from '../../components/Panel';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { layout, useIsLargeText } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

function createCounter(...listNames: (keyof SummaryLists)[]) {
  return (counts: ContentCounts) => sumRecordCounts(counts, listNames);
}

const ROWS = [
  { key: 'notes', icon: NotebookPen, getCount: createCounter('note') },
  {
    key: 'vault',
    icon: KeyRound,
    getCount: createCounter('password', 'card', 'document', 'other'),
  },
  {
    key: 'logs',
    icon: ChartColumn,
    getCount: createCounter('cycleDay', 'intimacy', 'transaction'),
  },
  { key: 'photos', icon: ImageIcon, getCount: (counts: ContentCounts) => counts.photoCount },
  { key: 'deleted', icon: Trash, getCount: createCounter('deleted') },
] as const;

interface CountsTableProps {
  /** One column for each book. The last is emphasised. */
  columns: { title: string; counts: ContentCounts }[];
}

export function CountsTable({ columns }: CountsTableProps) {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const isLargeText = useIsLargeText();
  const cellStyle = isLargeText ? styles.largeCell : styles.cell;
  const isEmphasised = (index: number) => index === columns.length - 1;
  return (
    <RowPanel>
      <View aria-hidden style={[layout.row, styles.row]}>
        {columns.map(({ title }, index) => (
          <AppText
            key={title}
            variant="caption"
            color={isEmphasised(index) ? 'primary' : 'textSecondary'}
            align="center"
            style={cellStyle}
          >
            {title}
          </AppText>
        ))}
      </View>
      {ROWS.map(({ key, icon, getCount }) => (
        <View key={key} style={[layout.wrap, styles.row]}>
          <Icon icon={icon} size={18} />
          <AppText variant="label" style={isLargeText ? styles.largeLabel : layout.fill}>
            {t(`backup.counts.${key}`)}
          </AppText>
          {columns.map(({ title, counts }, index) => (
            <View
              key={title}
              accessible
              role="group"
              aria-label={t('backup.counts.cell', {
                row: t(`backup.counts.${key}`),
                column: title,
                total: getCount(counts),
              })}
              style={cellStyle}
            >
              <AppText
                variant={isEmphasised(index) ? 'title' : 'body'}
                color={isEmphasised(index) ? 'text' : 'textSecondary'}
                align="center"
              >
                {formatNumber(getCount(counts))}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  cell: { width: '28%', marginHorizontal: -6 },
  // The label fills a line, and the counts go under it.
  largeLabel: { flexGrow: 1, width: '80%' },
  largeCell: { width: '46%' },
});
