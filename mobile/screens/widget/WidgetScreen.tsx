import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Widgets } from '../../../src/ports/widgets';
import { type Shortcut, SHORTCUTS } from '../../../src/shortcuts/shortcutLink';
import { setControlShortcut, setWidgetShortcut } from '../../../src/shortcuts/shortcutSettings';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useAdapters, useSession } from '../../state/services';
import { RECORD_TYPE_TILES } from '../records/recordTypeTiles';
import { WidgetPreview } from './WidgetPreview';

function ShortcutSwitch({ shortcut }: { shortcut: Shortcut }) {
  const { t } = useTranslation();
  const { registry } = useSession().device;
  const { widgetShortcuts } = useDeviceSettings();
  const [setIsShown] = useSessionAction((isShown: boolean) =>
    setWidgetShortcut(registry, shortcut, isShown),
  );
  return (
    <SwitchRow
      title={t(`widget.shortcuts.${shortcut}`)}
      leading={<IconTile {...RECORD_TYPE_TILES[shortcut]} />}
      isOn={widgetShortcuts.includes(shortcut)}
      onChange={setIsShown}
    />
  );
}

function ControlSection({ controlKind }: Pick<Widgets, 'controlKind'>) {
  const { t } = useTranslation();
  const { registry } = useSession().device;
  const { controlShortcut } = useDeviceSettings();
  const { promptMenu } = usePrompts();
  const title = t(`widget.controls.${controlKind}`);

  const [chooseShortcut] = useSessionAction(async () => {
    const choice = await promptMenu({
      title,
      items: SHORTCUTS.map((value) => ({
        value,
        label: t(`widget.shortcuts.${value}`),
        ...RECORD_TYPE_TILES[value],
      })),
      selectedValue: controlShortcut,
    });
    if (choice) await setControlShortcut(registry, choice);
  });

  return (
    <>
      <SectionHeader title={title} />
      <RowPanel>
        <LinkRow
          title={t('widget.controlOpens')}
          value={t(`widget.shortcuts.${controlShortcut}`)}
          leading={<IconTile {...RECORD_TYPE_TILES[controlShortcut]} />}
          onPress={chooseShortcut}
        />
      </RowPanel>
      <Notice icon={Info} color="textSecondary" message={t(`widget.controlHints.${controlKind}`)} />
    </>
  );
}

export function WidgetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { widgets } = useAdapters();
  return (
    <Screen title={t('widget.title')} subtitle={t('widget.message')} onBack={navigation.goBack}>
      <WidgetPreview />
      <SectionHeader title={t('widget.homeScreen')} />
      <RowPanel>
        {SHORTCUTS.map((shortcut) => (
          <ShortcutSwitch key={shortcut} shortcut={shortcut} />
        ))}
      </RowPanel>
      <Notice icon={Info} color="textSecondary" message={t('widget.homeScreenHint')} />
      {widgets && <ControlSection controlKind={widgets.controlKind} />}
    </Screen>
  );
}
