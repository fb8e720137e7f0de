import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateAction } from '../../components/scaffold/TabBar';
import { TabScreen } from '../../components/scaffold/TabScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { FreeItemsNotice } from '../billing/FreeItemsNotice';
import { CycleDaySheet } from '../cycle/CycleDaySheet';
import { CycleSection } from '../cycle/CycleSection';
import { useOpenCycleDay } from '../cycle/useOpenCycleDay';
import { InsightsSection } from '../insights/InsightsSection';
import { IntimacySection } from '../intimacy/IntimacySection';
import { useCreateIntimacyEntry } from '../intimacy/useCreateIntimacyEntry';
import { useCreateMenu } from '../me/useCreateMenu';
import { RecentSection } from '../recent/RecentSection';
import { SpendingSection } from '../spending/SpendingSection';
import { useCreateTransaction } from '../spending/useCreateTransaction';
import { RECORDS_SEGMENTS, type RecordsSegment, useRecordsSegment } from './useRecordsSegment';

const SECTIONS: Record<RecordsSegment, ComponentType> = {
  cycle: CycleSection,
  intimacy: IntimacySection,
  spending: SpendingSection,
  insights: InsightsSection,
  recent: RecentSection,
};

function useCreateActions(): Record<RecordsSegment, CreateAction> {
  const { t } = useTranslation();
  const menuAction = { label: t('create.title'), onPress: useCreateMenu() };
  return {
    cycle: { label: t('cycle.logToday'), onPress: useOpenCycleDay() },
    intimacy: { label: t('intimacy.add'), onPress: useCreateIntimacyEntry() },
    spending: { label: t('spending.addToDay'), onPress: useCreateTransaction() },
    insights: menuAction,
    recent: menuAction,
  };
}

export function RecordsTab() {
  const { t } = useTranslation();
  const { closeDetail } = useDetailNavigation();
  const [segment, setSegment] = useRecordsSegment();
  const createAction = useCreateActions()[segment];
  const Section = SECTIONS[segment];

  function selectSegment(nextSegment: RecordsSegment) {
    setSegment(nextSegment);
    closeDetail();
  }

  return (
    <TabScreen title={t('tabs.records')} createAction={createAction}>
      <SegmentedControl
        segments={RECORDS_SEGMENTS.map((value) => ({
          value,
          label: t(`records.segments.${value}`),
        }))}
        selectedValue={segment}
        onChange={selectSegment}
      />
      <FreeItemsNotice />
      <Section />
      <CycleDaySheet />
    </TabScreen>
  );
}
