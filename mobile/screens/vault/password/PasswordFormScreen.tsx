import type { StaticScreenProps } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordContent, RecordOf } from '../../../../src/records/record';
import { passwordFormSchema } from '../../../../src/vault/formSchemas';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { RecordLoader } from '../../../components/RecordLoader';
import { FormScreen } from '../../../components/scaffold/FormScreen';
import { StrengthMeter } from '../../../components/secret/StrengthMeter';
import { useVaultForm } from '../useVaultForm';
import { GeneratorSheet } from './GeneratorSheet';

const EMPTY_ITEM: RecordContent<'password'> = {
  type: 'password',
  title: '',
  username: '',
  password: '',
  url: '',
  note: '',
};

function PasswordForm({ item }: { item?: RecordOf<'password'> }) {
  const { t } = useTranslation();
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);
  const { draftForm, title } = useVaultForm({
    recordId: item?.id,
    initialValues: item ?? EMPTY_ITEM,
    schema: passwordFormSchema,
  });
  const { form } = draftForm;
  const password = useWatch({ control: form.control, name: 'password' });

  return (
    <FormScreen title={title} draftForm={draftForm}>
      <FormTextField
        form={form}
        name="title"
        nextName="username"
        label={t('common.title')}
        autoFocus={!item}
      />
      <FormTextField
        form={form}
        name="username"
        nextName="password"
        label={t('passwordItem.username')}
        isVerbatim
        keyboardType="email-address"
      />
      <FormTextField
        form={form}
        name="password"
        nextName="url"
        label={t('password.label')}
        isSecret
        trailing={
          <IconButton
            icon={WandSparkles}
            color="primary"
            label={t('generator.title')}
            onPress={() => setIsGeneratorOpen(true)}
          />
        }
        footer={<StrengthMeter password={password} />}
      />
      <FormTextField
        form={form}
        name="url"
        nextName="note"
        label={t('passwordItem.url')}
        isVerbatim
        keyboardType="url"
      />
      <FormTextField form={form} name="note" label={t('common.note')} isVerbatim multiline />
      {isGeneratorOpen && (
        <GeneratorSheet
          onAccept={(generatedPassword) =>
            form.setValue('password', generatedPassword, { shouldValidate: true })
          }
          onClose={() => setIsGeneratorOpen(false)}
        />
      )}
    </FormScreen>
  );
}

export function PasswordFormScreen({ route }: StaticScreenProps<{ recordId: string } | undefined>) {
  if (!route.params) return <PasswordForm />;
  return (
    <RecordLoader type="password" recordId={route.params.recordId}>
      {(item) => <PasswordForm item={item} />}
    </RecordLoader>
  );
}
