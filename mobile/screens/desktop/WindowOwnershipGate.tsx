import AppWindow from 'lucide-react-native/icons/app-window';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { WindowOwnership } from '../../../src/ports/windowOwnership';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBackground } from '../../components/Glow';
import { useObservable } from '../../hooks/useObservable';
import { useAdapters } from '../../state/services';

function OwnerOnly({ ownership, children }: PropsWithChildren<{ ownership: WindowOwnership }>) {
  const { t } = useTranslation();
  const status = useObservable(ownership.status);
  if (status === 'checking') return null;
  if (status === 'owner') return children;
  return (
    <ScreenBackground>
      <EmptyState
        icon={AppWindow}
        title={t('otherWindow.title')}
        message={t('otherWindow.message')}
        action={{ label: t('otherWindow.useHere'), onPress: () => ownership.takeOwnership() }}
      />
    </ScreenBackground>
  );
}

/** Mounts `children`, which open the storage, only in the window that owns it. */
export function WindowOwnershipGate({ children }: PropsWithChildren) {
  const { windowOwnership } = useAdapters();
  return windowOwnership ? <OwnerOnly ownership={windowOwnership}>{children}</OwnerOnly> : children;
}
