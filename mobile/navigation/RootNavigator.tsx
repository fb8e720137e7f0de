import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ScreenBackground } from '../components/Glow';
import { Logo } from '../components/Logo';
import { useObservable } from '../hooks/useObservable';
import { useServices } from '../state/services';
import { layout } from '../theme/layout';
import { useAppTheme } from '../theme/theme';
import { RouteStack } from './RouteStack';
import { SessionRoot } from './SessionRoot';

/** Follows the session state. No screen navigates between setup, locked and unlocked. */
export function RootNavigator() {
  const theme = useAppTheme();
  const { sessionManager } = useServices();
  const state = useObservable(sessionManager.state);
  const isCovered = useObservable(sessionManager.device.autoLock.isCovered);
  return (
    <>
      {state.status === 'unlocked' ? (
        <SessionRoot key={sessionManager.lockCount} session={state.session} />
      ) : (
        <NavigationContainer
          key={state.status}
          theme={theme.navigation}
          documentTitle={{ enabled: false }}
        >
          <RouteStack status={state.status} />
        </NavigationContainer>
      )}
      {isCovered && (
        <ScreenBackground style={[StyleSheet.absoluteFill, layout.center]}>
          <Logo size={96} hasGlow />
        </ScreenBackground>
      )}
    </>
  );
}
