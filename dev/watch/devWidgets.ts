import { buildShortcutLink, SHORTCUTS } from '../../src/shortcuts/shortcutLink';
import type { DevMenu } from '../devMenu';
import { FakeWidgets } from '../fakes/fakeWidgets';

export function createDevWidgets(menu: DevMenu): FakeWidgets {
  const widgets = new FakeWidgets();
  for (const shortcut of SHORTCUTS) {
    menu.addAction(`Press the ${shortcut} shortcut`, () =>
      widgets.openLink(buildShortcutLink(shortcut)),
    );
  }
  return widgets;
}
