import Feather from 'lucide-react-native/icons/feather';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useActiveTab } from '../../hooks/useActiveTab';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';

const CREATE_TARGETS = [
  { type: 'note', tabName: 'notes', routeName: 'NoteEditor', icon: Feather, color: 'primary' },
  {
    type: 'password',
    tabName: 'vault',
    routeName: 'PasswordForm',
    icon: KeyRound,
    color: 'purple',
  },
] as const;

/** The + button of a tab that lists no single kind of item. */
export function useCreateMenu(): () => void {
  const { t } = useTranslation();
  const { promptMenu } = usePrompts();
  const { openDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const [, setActiveTab] = useActiveTab();

  const [openCreateMenu] = useSessionAction(async () => {
    const target = await promptMenu({
      title: t('create.title'),
      items: CREATE_TARGETS.map((value) => ({
        value,
        label: t(`create.${value.type}`),
        icon: value.icon,
        color: value.color,
      })),
    });
    if (!target || (target.type !== 'note' && !(await ensureItemAllowed()))) return;
    setActiveTab(target.tabName);
    openDetail(target.routeName);
  });
  return openCreateMenu;
}
