import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/sheet/Sheet';
import { useRecord } from '../../hooks/useRecord';
import { CycleDayForm } from './CycleDayForm';
import { useEditedCycleDay } from './useOpenCycleDay';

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

/** Shows the day that `useOpenCycleDay` opened. */
export function CycleDaySheet() {
  const [editedDay, setEditedDay] = useEditedCycleDay();
  if (!editedDay) return null;
  const { date, recordId } = editedDay;
  const closeSheet = () => setEditedDay(null);
  return recordId === null ? (
    <CycleDayForm key={date} date={date} onClose={closeSheet} />
  ) : (
    <ExistingEntrySheet key={recordId} recordId={recordId} onClose={closeSheet} />
  );
}
