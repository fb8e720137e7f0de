import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Shortcut } from '../../../src/shortcuts/shortcutLink';
import { useActiveTab } from '../../hooks/useActiveTab';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useObservable } from '../../hooks/useObservable';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useServices } from '../../state/services';
import { useRecordsSegment } from '../records/useRecordsSegment';
import { useVaultSection } from '../vault/useVaultSection';

const SHORTCUT_TARGETS = {
  note: { tabName: 'notes', routeName: 'NoteEditor' },
  transaction: { tabName: 'records', routeName: 'TransactionForm' },
  password: { tabName: 'vault', routeName: 'PasswordForm' },
} as const;

/**
 * Keeps the restored routes, whose forms may hold unsaved text. A new record's form that is already
 * open moves to the top, because a second one would share its draft.
 */
function buildOpenFormAction(
  state: NavigationState,
  routeName: keyof ReactNavigation.RootParamList,
) {
  const routes = state.routes.map(({ key, name, params }) => ({ key, name, params }));
  const form = routes.find(
    (route) => route.name === routeName && !('recordId' in (route.params ?? {})),
  ) ?? { name: routeName };
  const otherRoutes = routes.filter((route) => route !== form);
  return CommonActions.reset({ index: otherRoutes.length, routes: [...otherRoutes, form] });
}

/** Opens the form of a shortcut that was pressed before or during this session. */
export function usePendingShortcut(): void {
  const navigation = useNavigation();
  const { pendingShortcut } = useServices();
  const { ensureItemAllowed } = useFreeLimit();
  const [, setActiveTab] = useActiveTab();
  const [, setRecordsSegment] = useRecordsSegment();
  const [, setVaultSection] = useVaultSection();
  const pressedShortcut = useObservable(pendingShortcut.shortcut);

  const [openForm] = useSessionAction(async (shortcut: Shortcut) => {
    if (shortcut !== 'note' && !(await ensureItemAllowed())) return;
    const { tabName, routeName } = SHORTCUT_TARGETS[shortcut];
    setActiveTab(tabName);
    if (shortcut === 'transaction') setRecordsSegment('spending');
    if (shortcut === 'password') setVaultSection('password');
    navigation.dispatch((state) => buildOpenFormAction(state, routeName));
  });

  useEffect(() => {
    if (!pressedShortcut) return;
    pendingShortcut.clearShortcut();
    openForm(pressedShortcut);
  }, [pressedShortcut, pendingShortcut, openForm]);
}
