import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/scaffold/TabScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FreeItemsNotice } from '../billing/FreeItemsNotice';
import { InsightsSection } from '../insights/InsightsSection';
import { useCreateMenu } from '../me/useCreateMenu';
import { SpendingSection } from '../spending/SpendingSection';
import { RECORDS_SEGMENTS, useRecordsSegment } from './useRecordsSegment';

export function RecordsTab() {
  const { t } = useTranslation();
  const [segment, setSegment] = useRecordsSegment();
  return (
    <TabScreen
      title={t('tabs.records')}
      createAction={{ label: t('create.title'), onPress: useCreateMenu() }}
    >
      <SegmentedControl
        segments={RECORDS_SEGMENTS.map((value) => ({
          value,
          label: t(`records.segments.${value}`),
        }))}
        selectedValue={segment}
        onChange={setSegment}
      />
      <FreeItemsNotice />
      {segment === 'spending' && <SpendingSection />}
      {segment === 'insights' && <InsightsSection />}
    </TabScreen>
  );
}
