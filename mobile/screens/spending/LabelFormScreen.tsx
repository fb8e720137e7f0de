import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createLabelFormSchema, type LabelFormValues } from '../../../src/spending/labelForm';
import { getLabelType, type LabelGroup } from '../../../src/spending/labels';
import { saveLabel } from '../../../src/spending/labelStore';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { FormScreen } from '../../components/scaffold/FormScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSession } from '../../state/services';
import { ColorPicker, IconPicker } from './LabelAppearancePickers';
import { ScreenLoadGate } from './ScreenLoadGate';
import { useLabelActions } from './useLabelActions';
import { useLabels } from './useLabels';

type LabelFormParams = { group: LabelGroup; recordId?: string };

const EMPTY_VALUES: Record<LabelGroup, LabelFormValues> = {
  expense: { name: '', icon: 'shapes', color: 'primary' },
  income: { name: '', icon: 'coins', color: 'success' },
  account: { name: '', icon: 'wallet', color: 'primary' },
};

function LabelForm({ group, recordId }: LabelFormParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useSession();
  const { labels, getLabelName } = useLabels();
  const { requestRemoval } = useLabelActions();
  const label = labels.find(({ id }) => id === recordId);
  const duplicateMessage = t('spendingLabel.duplicateName');
  const draftForm = useDraftForm({
    formName: `label/${group}`,
    recordId,
    initialValues: label
      ? { name: getLabelName(label), icon: label.icon, color: label.color }
      : EMPTY_VALUES[group],
    schema: createLabelFormSchema({ group, label, labels, getLabelName, duplicateMessage }),
    saveValues: (labelId, fields, draftKey) => saveLabel(records, labelId, fields, draftKey),
    onClose: navigation.goBack,
  });
  const { form } = draftForm;
  const [icon, color] = useWatch({ control: form.control, name: ['icon', 'color'] });

  return (
    <FormScreen
      title={t(`spendingLabel.${getLabelType(group)}.${recordId ? 'edit' : 'new'}`)}
      draftForm={draftForm}
      actions={
        label &&
        !label.archived && (
          <IconButton
            icon={Trash}
            label={t('spendingLabel.remove')}
            onPress={() => requestRemoval(label, getLabelName(label), draftForm.closeForm)}
          />
        )
      }
    >
      <FormTextField
        form={form}
        name="name"
        label={t('spendingLabel.name')}
        autoFocus={!recordId}
      />
      <ColorPicker color={color} onSelect={(value) => form.setValue('color', value)} />
      <IconPicker icon={icon} color={color} onSelect={(value) => form.setValue('icon', value)} />
    </FormScreen>
  );
}

export function LabelFormScreen({ route }: StaticScreenProps<LabelFormParams>) {
  return (
    <ScreenLoadGate>
      <LabelForm {...route.params} />
    </ScreenLoadGate>
  );
}
