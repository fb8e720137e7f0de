import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useKeyboardShortcut } from '../../hooks/useKeyboardShortcut';
import { useLoadStatus } from '../../hooks/useSummaries';
import { useServices } from '../../state/services';
import { useSessionSelector } from '../../state/sessionStore';
import { layout, useIsSmallPhone, useIsWideLayout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ScreenBackground } from '../Glow';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { useBottomInset } from './BottomBar';
import { type CreateAction, TAB_BAR_HEIGHT, TabBar } from './TabBar';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
  /** What the + button adds. */
  createAction: CreateAction;
}

function StorageNotices() {
  const { t } = useTranslation();
  const loadStatus = useLoadStatus();
  const damagedCount = useSessionSelector((state) => state.records.damagedRecordCount);
  return (
    <>
      {loadStatus === 'failed' && <Notice message={t('errors.loadFailed')} />}
      {damagedCount > 0 && <Notice message={t('errors.damagedCount', { count: damagedCount })} />}
    </>
  );
}

/** The frame of a tab. Its scrolling child ends with `useTabContentPadding`, clear of the tab bar. */
export function TabScreen({ title, actions, createAction, children }: TabScreenProps) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const isWide = useIsWideLayout();
  const isSmallPhone = useIsSmallPhone();
  useKeyboardShortcut('new', createAction.onPress);
  return (
    <ScreenBackground>
      <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
        <View style={styles.content}>
          <View style={layout.row}>
            <AppText
              role="heading"
              variant={isSmallPhone ? 'heading' : 'display'}
              numberOfLines={1}
              maxFontSizeMultiplier={isSmallPhone ? 1 : 1.2}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
            {isWide ? (
              <IconButton icon={Plus} variant="primary" {...createAction} />
            ) : (
              <IconButton
                icon={Lock}
                variant="outlined"
                label={t('common.lockNow')}
                onPress={() => sessionManager.lock()}
              />
            )}
          </View>
          <StorageNotices />
          {children}
        </View>
      </SafeAreaView>
      {!isWide && <TabBar createAction={createAction} />}
    </ScreenBackground>
  );
}

export function useTabContentPadding(): { paddingBottom: number } {
  const tabBarHeight = useIsWideLayout() ? 0 : TAB_BAR_HEIGHT + spacing.xl;
  return { paddingBottom: useBottomInset() + tabBarHeight };
}

/** The scrolling content of a tab that needs no virtualised list. */
export function TabScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.scrollContent, useTabContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // A single line is clipped to its box, and Arabic and Hindi need a taller one than the row.
  title: {
    flex: 1,
    paddingStart: spacing.xs,
    paddingTop: spacing.xs,
    lineHeight: 56,
    marginVertical: -spacing.sm,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md },
});
