import type { TFunction } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useSessionAction } from '../../hooks/useSessionAction';
import { type MenuOptions, usePrompts } from '../../state/prompts';

type MenuAction = () => unknown;
export type NoteMenuItem = MenuOptions<MenuAction>['items'][number];

export function createLockItem(t: TFunction, isLocked: boolean, value: MenuAction): NoteMenuItem {
  return isLocked
    ? { label: t('noteLock.remove'), icon: LockOpen, value }
    : { label: t('noteLock.add'), icon: Lock, value };
}

export function createDeleteItem(t: TFunction, value: MenuAction): NoteMenuItem {
  return { label: t('common.delete'), icon: Trash, color: 'danger', value };
}

/** Shows `items` in a menu, and runs the `value` of the chosen one. */
export function NoteMenuButton({ items }: { items: NoteMenuItem[] }) {
  const { t } = useTranslation();
  const { promptMenu } = usePrompts();
  const [openMenu] = useSessionAction(async () => {
    const runAction = await promptMenu({ title: t('notes.options'), items });
    await runAction?.();
  });
  return <IconButton icon={Ellipsis} label={t('notes.options')} onPress={openMenu} />;
}
