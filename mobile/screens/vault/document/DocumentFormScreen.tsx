import type { StaticScreenProps } from '@react-navigation/native';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DOCUMENT_TYPES } from '../../../../src/records/document';
import type { RecordContent, RecordOf } from '../../../../src/records/record';
import { documentFormSchema } from '../../../../src/vault/formSchemas';
import { DateField } from '../../../components/calendar/DateField';
import { Chip } from '../../../components/Chip';
import { LabelledField } from '../../../components/form/FieldFrame';
import { FormTextField } from '../../../components/form/FormTextField';
import { RecordLoader } from '../../../components/RecordLoader';
import { FormScreen } from '../../../components/scaffold/FormScreen';
import { layout } from '../../../theme/layout';
import { PhotoFields } from '../photo/PhotoFields';
import { useVaultForm } from '../useVaultForm';
import { DOCUMENT_TYPE_ICONS } from './documentTypes';

const EMPTY_DOCUMENT: RecordContent<'document'> = {
  type: 'document',
  documentType: 'passport',
  name: '',
  number: '',
  issueDate: null,
  expiryDate: null,
  photoFront: null,
  photoBack: null,
};

type DocumentControl = Control<RecordContent<'document'>>;

function DocumentTypeField({ control }: { control: DocumentControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'documentType' });
  return (
    <LabelledField label={t('document.type')}>
      <View role="radiogroup" aria-label={t('document.type')} style={layout.wrap}>
        {DOCUMENT_TYPES.map((documentType) => (
          <Chip
            key={documentType}
            role="radio"
            icon={DOCUMENT_TYPE_ICONS[documentType].icon}
            label={t(`document.types.${documentType}`)}
            isSelected={documentType === field.value}
            onPress={() => field.onChange(documentType)}
          />
        ))}
      </View>
    </LabelledField>
  );
}

function DocumentDateField({
  control,
  name,
}: {
  control: DocumentControl;
  name: 'issueDate' | 'expiryDate';
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: 'expiryDate' } });
  return (
    <DateField
      label={t(`document.${name}`)}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onSelect={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}

function DocumentForm({ item }: { item?: RecordOf<'document'> }) {
  const { t } = useTranslation();
  const { draftForm, title } = useVaultForm({
    recordId: item?.id,
    initialValues: item ?? EMPTY_DOCUMENT,
    schema: documentFormSchema,
    describeIssue: ({ code }) => (code === 'custom' ? t('document.expiryBeforeIssue') : undefined),
  });
  const { form } = draftForm;

  return (
    <FormScreen title={title} draftForm={draftForm}>
      <DocumentTypeField control={form.control} />
      <FormTextField
        form={form}
        name="name"
        nextName="number"
        label={t('document.name')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="number"
        label={t('document.number')}
        isSecret
        autoCapitalize="characters"
      />
      <DocumentDateField control={form.control} name="issueDate" />
      <DocumentDateField control={form.control} name="expiryDate" />
      <PhotoFields form={form} />
    </FormScreen>
  );
}

export function DocumentFormScreen({ route }: StaticScreenProps<{ recordId: string } | undefined>) {
  if (!route.params) return <DocumentForm />;
  return (
    <RecordLoader type="document" recordId={route.params.recordId}>
      {(item) => <DocumentForm item={item} />}
    </RecordLoader>
  );
}
