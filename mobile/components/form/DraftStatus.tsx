import { useTranslation } from 'react-i18next';

import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../state/services';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';

/** Says in a form's header whether its draft is on disk. */
export function DraftStatus({ draftKey }: { draftKey: string }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const writeStatus = useObservable(drafts.writeStatus);
  if (writeStatus === 'pending' || drafts.getDraft(draftKey) === undefined) return null;
  const hasFailed = writeStatus === 'failed';
  return (
    <AppText variant="caption" color={hasFailed ? 'danger' : 'textSecondary'} style={layout.shrink}>
      {t(hasFailed ? 'form.draftFailed' : 'form.draftKept')}
    </AppText>
  );
}
