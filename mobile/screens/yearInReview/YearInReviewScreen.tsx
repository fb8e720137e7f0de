import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeDigits } from '../../../src/common/numberFormat';
import { getDefaultYear, listYears, reviewYear } from '../../../src/notes/yearInReview';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/scaffold/Screen';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { usePrompts } from '../../state/prompts';
import { MoodGrid } from './MoodGrid';
import { TopTags } from './TopTags';
import { YearTotals } from './YearTotals';

function YearReport({ year }: { year: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const formatDay = useDateFormatter();
  const { promptMenu } = usePrompts();
  const notes = useSummaries('note');
  const today = useToday();
  const review = useMemo(() => reviewYear(notes, year, today), [notes, year, today]);
  const { habit } = review;
  const yearLabel = localizeDigits(year, locale);

  const [chooseYear] = useSessionAction(async () => {
    const chosenYear = await promptMenu({
      title: t('calendar.year'),
      items: listYears(notes).map((value) => ({ value, label: localizeDigits(value, locale) })),
      selectedValue: year,
    });
    if (chosenYear) navigation.navigate('YearInReview', { year: chosenYear });
  });

  return (
    <Screen
      title={t('yearInReview.heading')}
      subtitle={
        habit
          ? t(`yearInReview.habit.${habit.period}`, { weekday: formatDay(habit.day, 'weekday') })
          : undefined
      }
      onBack={navigation.goBack}
      actions={
        <Chip
          icon={ChevronDown}
          label={yearLabel}
          accessibilityLabel={t('yearInReview.chooseYear', { year: yearLabel })}
          isSelected
          onPress={chooseYear}
        />
      }
    >
      <YearTotals review={review} />
      <MoodGrid year={year} review={review} />
      {review.topTags.length > 0 && <TopTags review={review} />}
      {review.hasHiddenNotes && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('yearInReview.hiddenWords')}
        </AppText>
      )}
    </Screen>
  );
}

export function YearInReviewScreen({ route }: StaticScreenProps<{ year: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = useSummaries('note');
  const today = useToday();
  const isLoading = useLoadStatus() === 'loading';
  const year = route.params?.year ?? getDefaultYear(notes, today);

  if (year && !isLoading) return <YearReport year={year} />;
  return (
    <Screen onBack={navigation.goBack}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={Sparkles}
          color="purple"
          title={t('yearInReview.heading')}
          message={t('yearInReview.emptyMessage')}
          action={{
            label: t('notes.new'),
            icon: Plus,
            onPress: () => navigation.navigate('NoteEditor'),
          }}
        />
      )}
    </Screen>
  );
}
