import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { createCycleDay, saveCycleDay } from '../../../src/cycle/cycleLog';
import { BASE_RECORD_KEYS } from '../../../src/records/baseRecord';
import { cycleDaySchema, FLOW_LEVELS } from '../../../src/records/cycleDay';
import type { RecordContent, RecordOf } from '../../../src/records/record';
import { Button } from '../../components/Button';
import { LabelledField } from '../../components/form/FieldFrame';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/sheet/Sheet';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecycleBinActions } from '../../hooks/useRecycleBinActions';
import { useShortDateFormatter } from '../../hooks/useShortDateFormatter';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';
import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import { SymptomPicker } from './SymptomPicker';
import { useGapFillOffer } from './useGapFillOffer';

const formSchema = cycleDaySchema.omit(BASE_RECORD_KEYS);

interface CycleDayFormProps {
  date: CalendarDay;
  entry?: RecordOf<'cycleDay'>;
  onClose: () => void;
}

/** Each day has its own draft. */
export function getCycleFormName(date: CalendarDay): string {
  return `cycleDay/${date}`;
}

export function CycleDayForm({ date, entry, onClose }: CycleDayFormProps) {
  const { t } = useTranslation();
  const { records } = useSession();
  const { showToast } = useToasts();
  const { deleteRecord } = useRecycleBinActions();
  const formatShortDate = useShortDateFormatter();
  const offerGapFill = useGapFillOffer();

  async function saveValues(
    recordId: string,
    content: RecordContent<'cycleDay'>,
    draftKey: string,
  ) {
    const result = await saveCycleDay(records, recordId, content, draftKey);
    if (result.status === 'saved') {
      if (result.hasReplacedEntry) showToast({ message: t('cycle.replaced') });
      if (result.gapDates.length > 0) offerGapFill(result.gapDates, content.flow);
    } else if (result.status !== 'limitReached') {
      const message = t(
        result.status === 'futureDate' ? 'cycle.futureDate' : 'errors.damagedTitle',
      );
      showToast({ message, tone: 'error' });
    }
    return result;
  }

  const { form, saveForm, requestClose, closeForm } = useDraftForm({
    formName: getCycleFormName(date),
    recordId: entry?.id,
    initialValues: entry ?? createCycleDay(date),
    schema: formSchema,
    saveValues,
    onClose,
  });

  return (
    <Sheet
      title={formatShortDate(date, 'weekdayDayMonth')}
      onClose={requestClose}
      footer={
        <View style={layout.row}>
          {entry && (
            <IconButton
              icon={Trash}
              variant="outlined"
              size={sizes.control}
              label={t('common.delete')}
              onPress={() => deleteRecord(entry.id, closeForm)}
            />
          )}
          <View style={layout.fill}>
            <Button label={t('common.save')} shortcut="save" onPress={saveForm} />
          </View>
        </View>
      }
    >
      <LabelledField label={t('cycle.flow')}>
        <Controller
          control={form.control}
          name="flow"
          render={({ field }) => (
            <SegmentedControl
              color="rose"
              segments={FLOW_LEVELS.map((level, value) => ({
                value,
                label: t(`cycle.flowLevels.${level}`),
              }))}
              selectedValue={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </LabelledField>
      <LabelledField label={t('cycle.symptomsLabel')}>
        <Controller
          control={form.control}
          name="symptoms"
          render={({ field }) => (
            <SymptomPicker selectedIndexes={field.value} onChange={field.onChange} />
          )}
        />
      </LabelledField>
      <FormTextField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('cycle.notePlaceholder')}
        isLabelHidden
        multiline
        style={{ minHeight: sizes.control }}
      />
    </Sheet>
  );
}
