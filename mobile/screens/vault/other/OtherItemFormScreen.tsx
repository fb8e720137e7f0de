import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordContent, RecordOf } from '../../../../src/records/record';
import { otherItemFormSchema } from '../../../../src/vault/formSchemas';
import { Button } from '../../../components/Button';
import { LabelledField } from '../../../components/form/FieldFrame';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { RecordLoader } from '../../../components/RecordLoader';
import { FormScreen } from '../../../components/scaffold/FormScreen';
import { useVaultForm } from '../useVaultForm';

const EMPTY_FIELD = { name: '', value: '' };
const EMPTY_ITEM: RecordContent<'other'> = {
  type: 'other',
  title: '',
  fields: [EMPTY_FIELD],
  note: '',
};

interface FieldEditorProps {
  form: UseFormReturn<RecordContent<'other'>>;
  index: number;
  onRemove: () => void;
}

function FieldEditor({ form, index, onRemove }: FieldEditorProps) {
  const { t } = useTranslation();
  const position = index + 1;
  return (
    <LabelledField label={t('otherItem.field', { position })}>
      <FormTextField
        form={form}
        name={`fields.${index}.name`}
        nextName={`fields.${index}.value`}
        label={t('otherItem.fieldName', { position })}
        placeholder={t('otherItem.namePlaceholder')}
        isLabelHidden
        trailing={
          <IconButton
            icon={Trash}
            label={t('otherItem.removeField', { position })}
            onPress={onRemove}
          />
        }
      />
      <FormTextField
        form={form}
        name={`fields.${index}.value`}
        label={t('otherItem.fieldValue', { position })}
        placeholder={t('otherItem.valuePlaceholder')}
        isLabelHidden
        isSecret
      />
    </LabelledField>
  );
}

function OtherItemForm({ item }: { item?: RecordOf<'other'> }) {
  const { t } = useTranslation();
  const { draftForm, title } = useVaultForm({
    recordId: item?.id,
    initialValues: item ?? EMPTY_ITEM,
    schema: otherItemFormSchema,
    describeIssue: ({ code }) => (code === 'custom' ? t('form.required') : undefined),
  });
  const { form } = draftForm;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'fields' });

  return (
    <FormScreen title={title} draftForm={draftForm}>
      <FormTextField
        form={form}
        name="title"
        nextName={fields.length > 0 ? 'fields.0.name' : 'note'}
        label={t('common.title')}
        autoFocus={!item}
      />
      {fields.map(({ id }, index) => (
        <FieldEditor key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        isCompact
        variant="outlined"
        icon={Plus}
        label={t('otherItem.addField')}
        onPress={() => append(EMPTY_FIELD)}
      />
      <FormTextField form={form} name="note" label={t('common.note')} isVerbatim multiline />
    </FormScreen>
  );
}

export function OtherItemFormScreen({
  route,
}: StaticScreenProps<{ recordId: string } | undefined>) {
  if (!route.params) return <OtherItemForm />;
  return (
    <RecordLoader type="other" recordId={route.params.recordId}>
      {(item) => <OtherItemForm item={item} />}
    </RecordLoader>
  );
}
