import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../state/services';
import { Button } from '../Button';
import { DraftStatus } from '../form/DraftStatus';
import { ErrorNotice } from '../Notice';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends Omit<ScreenProps, 'onBack' | 'headerContent'> {
  /** The result of `useDraftForm`. */
  draftForm: { draftKey: string; saveForm: () => void; confirmClose: () => Promise<boolean> };
}

/** A screen that edits a record: Save, the draft status, and a question before changes are lost. */
export function FormScreen({ draftForm, actions, footer, ...screenProps }: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraftFailed = useObservable(useSession().drafts.writeStatus) === 'failed';
  useLeaveGuard(draftForm.confirmClose);
  return (
    <Screen
      {...screenProps}
      onBack={navigation.goBack}
      headerContent={<DraftStatus draftKey={draftForm.draftKey} />}
      footer={
        hasDraftFailed ? (
          <>
            <ErrorNotice message={t('form.draftFailed')} />
            {footer}
          </>
        ) : (
          footer
        )
      }
      actions={
        <>
          {actions}
          <Button isCompact shortcut="save" label={t('common.save')} onPress={draftForm.saveForm} />
        </>
      }
    />
  );
}
