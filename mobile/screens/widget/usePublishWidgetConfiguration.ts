import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShortcutButton } from '../../../src/ports/widgets';
import { buildShortcutLink, type Shortcut } from '../../../src/shortcuts/shortcutLink';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useAdapters } from '../../state/services';

/** Keeps the shortcuts and translated text of the widget and the control current. */
export function usePublishWidgetConfiguration(): void {
  const { t } = useTranslation();
  const { widgets } = useAdapters();
  const { widgetShortcuts, controlShortcut } = useDeviceSettings();

  function buildButton(name: Shortcut): ShortcutButton {
    return { name, label: t(`widget.shortcuts.${name}`), link: buildShortcutLink(name) };
  }

  const configuration = {
    description: t('widget.message'),
    widget: widgetShortcuts.map(buildButton),
    control: buildButton(controlShortcut),
  };
  // Every launch publishes again, which repairs a failed attempt.
  const publishConfiguration = useEffectEvent(() => {
    if (widgets) void Promise.allSettled([widgets.publishConfiguration(configuration)]);
  });
  // Compared by value: each registry write, such as an unlock attempt, creates new settings.
  const json = JSON.stringify(configuration);
  useEffect(() => publishConfiguration(), [json]);
}
