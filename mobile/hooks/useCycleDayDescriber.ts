import { useTranslation } from 'react-i18next';

import { joinPhrases } from '../../src/common/phrases';
import type { CycleDaySummary } from '../../src/cycle/cycleDays';
import { FLOW_LEVELS, isPeriodDay, SYMPTOMS } from '../../src/records/cycleDay';

/** `title` names the flow. `subtitle` lists the symptoms and the start of the note, and may be empty. */
export function useCycleDayDescriber() {
  const { t } = useTranslation();
  return (entry: CycleDaySummary) => {
    const { flow, symptoms, excerpt } = entry;
    const symptomLabels = SYMPTOMS.filter((_, index) => symptoms.includes(index)).map((symptom) =>
      t(`cycle.symptoms.${symptom}`),
    );
    return {
      title: t(`cycle.flowTitles.${FLOW_LEVELS[flow] ?? 'none'}`),
      subtitle: joinPhrases([...symptomLabels, excerpt]),
      color: isPeriodDay(entry) ? 'rose' : 'purple',
    } as const;
  };
}
