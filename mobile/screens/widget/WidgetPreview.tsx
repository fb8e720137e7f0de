import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHORTCUTS } from '../../../src/shortcuts/shortcutLink';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { RECORD_TYPE_TILES } from '../records/recordTypeTiles';

const WIDGET_SIZE = 170;
const CONTROL_SIZE = 56;

/** A drawing of the native widget and control. Like them, it has a fixed size. */
export function WidgetPreview() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { widgetShortcuts, controlShortcut } = useDeviceSettings();
  const buttonColors = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <View
      role="group"
      aria-label={t('widget.preview')}
      style={[styles.wallpaper, { backgroundColor: palette.surfaceRaised }]}
    >
      <View style={[styles.widget, { backgroundColor: palette.background }]}>
        {widgetShortcuts.length < SHORTCUTS.length && (
          <View style={[layout.row, styles.brand]}>
            <Logo size={26} />
            <AppText variant="noteTitle" allowFontScaling={false}>
              {t('appName')}
            </AppText>
          </View>
        )}
        {widgetShortcuts.map((shortcut) => (
          <View key={shortcut} style={[layout.row, styles.button, buttonColors]}>
            <Icon {...RECORD_TYPE_TILES[shortcut]} size={18} />
            <AppText
              variant="labelStrong"
              numberOfLines={2}
              allowFontScaling={false}
              style={layout.fill}
            >
              {t(`widget.shortcuts.${shortcut}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[layout.center, styles.control, { backgroundColor: palette.background }]}>
        <Icon icon={RECORD_TYPE_TILES[controlShortcut].icon} color="text" size={24} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xl,
    borderRadius: radii.panel,
  },
  widget: {
    justifyContent: 'center',
    gap: 6,
    width: WIDGET_SIZE,
    height: WIDGET_SIZE,
    padding: 10,
    borderRadius: radii.sheet,
  },
  brand: { gap: 6, marginBottom: 'auto', padding: spacing.xs },
  button: {
    height: sizes.touchTarget,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  control: { width: CONTROL_SIZE, height: CONTROL_SIZE, borderRadius: radii.pill },
});
