import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../state/services';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** With less room than this, at the user's text size, an icon stands for the text. */
const MIN_TEXT_WIDTH = 68;

/** Says in a form's header that its draft is on disk. */
export function DraftStatus({ draftKey }: { draftKey: string }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const isKept =
    useObservable(drafts.writeStatus) === 'written' && drafts.getDraft(draftKey) !== undefined;
  const status =
    width < MIN_TEXT_WIDTH * fontScale ? (
      <View accessible role="img" aria-label={t('form.draftKept')}>
        <Icon icon={Check} size={16} />
      </View>
    ) : (
      <AppText variant="caption" color="textSecondary" style={layout.shrink}>
        {t('form.draftKept')}
      </AppText>
    );
  return (
    <View
      style={[layout.row, layout.fill]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {isKept && status}
    </View>
  );
}
