import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listSuggestions } from '../../../src/intimacy/suggestions';
import { BASE_RECORD_KEYS } from '../../../src/records/baseRecord';
import { intimacyEntrySchema } from '../../../src/records/intimacyEntry';
import type { RecordContent, RecordOf } from '../../../src/records/record';
import { DateField } from '../../components/calendar/DateField';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { RecordLoader } from '../../components/RecordLoader';
import { FormScreen } from '../../components/scaffold/FormScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecycleBinActions } from '../../hooks/useRecycleBinActions';
import { useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { useSession } from '../../state/services';
import { layout } from '../../theme/layout';

const formSchema = intimacyEntrySchema.omit(BASE_RECORD_KEYS);

interface SuggestionsProps {
  form: UseFormReturn<RecordContent<'intimacy'>>;
  name: 'location' | 'kind';
}

/** The values of one field in earlier entries, newest first. */
function Suggestions({ form, name }: SuggestionsProps) {
  const typedText = useWatch({ control: form.control, name });
  const previousValues = useSummaries('intimacy').map((entry) => entry[name]);
  const suggestions = listSuggestions(previousValues, typedText);
  if (suggestions.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {suggestions.map((value) => (
        <Chip
          key={value}
          label={value}
          onPress={() => form.setValue(name, value, { shouldValidate: true })}
        />
      ))}
    </View>
  );
}

function IntimacyForm({ entry }: { entry?: RecordOf<'intimacy'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useSession();
  const { deleteRecord } = useRecycleBinActions();
  const today = useToday();
  const emptyEntry: RecordContent<'intimacy'> = {
    type: 'intimacy',
    date: today,
    location: '',
    kind: '',
    note: '',
  };
  const draftForm = useDraftForm({
    formName: 'intimacy',
    recordId: entry?.id,
    initialValues: entry ?? emptyEntry,
    schema: formSchema,
    saveValues: (recordId, content, draftKey) => records.saveRecord(recordId, content, draftKey),
    onClose: navigation.goBack,
  });
  const { form } = draftForm;

  return (
    <FormScreen
      title={t(entry ? 'intimacy.edit' : 'intimacy.new')}
      draftForm={draftForm}
      actions={
        entry && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={() => deleteRecord(entry.id, draftForm.closeForm)}
          />
        )
      }
    >
      <Controller
        control={form.control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t('intimacy.date')}
            value={field.value}
            maxDay={today}
            onSelect={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="location"
        nextName="kind"
        label={t('intimacy.location')}
        footer={<Suggestions form={form} name="location" />}
      />
      <FormTextField
        form={form}
        name="kind"
        nextName="note"
        label={t('intimacy.kind')}
        footer={<Suggestions form={form} name="kind" />}
      />
      <FormTextField form={form} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}

export function IntimacyFormScreen({ route }: StaticScreenProps<{ recordId: string } | undefined>) {
  if (!route.params) return <IntimacyForm />;
  return (
    <RecordLoader type="intimacy" recordId={route.params.recordId}>
      {(entry) => <IntimacyForm entry={entry} />}
    </RecordLoader>
  );
}
