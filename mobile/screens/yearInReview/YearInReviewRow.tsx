import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { localizeDigits } from '../../../src/common/numberFormat';
import { getDefaultYear, sliceByYear } from '../../../src/notes/yearInReview';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';

export function YearInReviewRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const notes = useSummaries('note');
  const locale = useLocale();
  const year = getDefaultYear(notes, useToday());
  return (
    <LinkRow
      title={t('yearInReview.title')}
      subtitle={
        year
          ? t('yearInReview.entriesInYear', {
              count: sliceByYear(notes, year).length,
              year: localizeDigits(year, locale),
            })
          : t('yearInReview.noEntries')
      }
      leading={<IconTile icon={Sparkles} color="purple" />}
      onPress={() => openDetail('YearInReview')}
    />
  );
}
