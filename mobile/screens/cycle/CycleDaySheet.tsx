import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { findCycleDay } from '../../../src/cycle/cycleDays';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/sheet/Sheet';
import { getDraftKey } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecord';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { useSession } from '../../state/services';
import { CycleDayForm, getCycleFormName } from './CycleDayForm';
import { useEditedCycleDate } from './useOpenCycleDay';

function ExistingEntrySheet({ recordId, onClose }: { recordId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const result = useRecord('cycleDay', recordId);
  if (result.status === 'loading') return null;
  if (result.status === 'found')
    return <CycleDayForm date={result.record.date} entry={result.record} onClose={onClose} />;
  return (
    <Sheet title={t(`errors.${result.status}Title`)} onClose={onClose}>
      <AppText color="textSecondary">{t(`errors.${result.status}Message`)}</AppText>
    </Sheet>
  );
}

function DaySheet({ date, onClose }: { date: CalendarDay; onClose: () => void }) {
  const { drafts } = useSession();
  const cycleDays = useSummaries('cycleDay');
  // Chosen once, and a draft takes precedence, so that an Undo onto `date` replaces no typed text.
  const [recordId] = useState(() => {
    const newEntryDraft = drafts.getDraft(getDraftKey(getCycleFormName(date), undefined));
    return newEntryDraft ? undefined : findCycleDay(cycleDays, date)?.id;
  });
  if (recordId === undefined) return <CycleDayForm date={date} onClose={onClose} />;
  return <ExistingEntrySheet recordId={recordId} onClose={onClose} />;
}

/** Shows the day that `useOpenCycleDay` opened. */
export function CycleDaySheet() {
  const [date, setDate] = useEditedCycleDate();
  const isLoaded = useLoadStatus() === 'loaded';
  if (date === null || !isLoaded) return null;
  return <DaySheet key={date} date={date} onClose={() => setDate(null)} />;
}
