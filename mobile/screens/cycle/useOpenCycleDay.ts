import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { findCycleDay } from '../../../src/cycle/cycleDays';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useToday } from '../../hooks/useToday';
import { createViewStateHook } from '../../hooks/viewState';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

/** The day that `CycleDaySheet` shows, or null while it is closed. */
export const useEditedCycleDate = createViewStateHook<CalendarDay | null>('cycle.editedDate', null);

/** Opens the sheet of a day, by default today. The Records tab renders it. */
export function useOpenCycleDay(): (date?: CalendarDay) => void {
  const { t } = useTranslation();
  const { records } = useSession();
  const { showToast } = useToasts();
  const { ensureItemAllowed } = useFreeLimit();
  const today = useToday();
  const [, setEditedDate] = useEditedCycleDate();

  const [openCycleDay] = useSessionAction(async (date: CalendarDay = today) => {
    const entry = findCycleDay((await records.waitUntilLoaded()).cycleDay, date);
    if (entry) setEditedDate(date);
    else if (date > today) showToast({ message: t('cycle.futureDate'), tone: 'error' });
    else if (await ensureItemAllowed()) setEditedDate(date);
  });
  return openCycleDay;
}
