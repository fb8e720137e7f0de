import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useSessionAction } from '../../hooks/useSessionAction';
import { APPEARANCES, useAppearance } from '../../state/appearance';
import { usePrompts } from '../../state/prompts';

const APPEARANCE_ICONS = { system: SunMoon, dark: Moon, light: Sun };

export function AppearanceRow() {
  const { t } = useTranslation();
  const { promptMenu } = usePrompts();
  const { appearance, saveAppearance } = useAppearance();

  const [chooseAppearance] = useSessionAction(async () => {
    const choice = await promptMenu({
      title: t('me.appearance'),
      items: APPEARANCES.map((value) => ({
        value,
        label: t(`me.appearances.${value}`),
        icon: APPEARANCE_ICONS[value],
        color: 'purple',
      })),
      selectedValue: appearance,
    });
    if (choice) await saveAppearance(choice);
  });

  return (
    <LinkRow
      title={t('me.appearance')}
      value={t(`me.appearances.${appearance}`)}
      leading={<IconTile icon={SunMoon} color="purple" />}
      onPress={chooseAppearance}
    />
  );
}
