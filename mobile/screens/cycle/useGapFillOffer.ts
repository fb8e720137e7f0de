import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { fillPeriodGap } from '../../../src/cycle/cycleLog';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';

/** Offers to log `flow` on the unlogged days inside a period. */
export function useGapFillOffer(): (gapDates: CalendarDay[], flow: number) => void {
  const { t } = useTranslation();
  const { records } = useSession();
  const { promptDecision } = usePrompts();
  const { retryAfterPurchase } = useFreeLimit();
  const formatDay = useDateFormatter();

  const [offerGapFill] = useSessionAction(async (gapDates: CalendarDay[], flow: number) => {
    const count = gapDates.length;
    const dateLines = gapDates.map((date) => formatDay(date, 'weekdayDayMonth')).join('\n');
    const decision = await promptDecision({
      title: t('cycle.gap.title'),
      message: `${t('cycle.gap.message', { count })}\n\n${dateLines}`,
      actions: [{ value: 'fill', label: t('cycle.gap.fill', { count }) }],
      cancelLabel: t('cycle.gap.skip'),
    });
    if (decision === 'fill') await retryAfterPurchase(() => fillPeriodGap(records, gapDates, flow));
  });
  return offerGapFill;
}
