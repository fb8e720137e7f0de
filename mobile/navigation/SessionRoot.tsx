import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { Provider, useStore } from 'react-redux';

import type { Session } from '../../src/session/session';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastProvider } from '../components/toast/ToastProvider';
import { useSpaceMetadata } from '../hooks/useSpaceMetadata';
import { SetupRecoveryCodeScreen } from '../screens/setup/SetupRecoveryCodeScreen';
import { SessionContext } from '../state/services';
import { createSessionStore, type SessionStoreState } from '../state/sessionStore';
import { resetView, setRoutes } from '../state/viewSlice';
import { useAppTheme } from '../theme/theme';
import { PromptProvider } from './PromptProvider';
import { RouteStack } from './RouteStack';
import { SessionEffects } from './SessionEffects';
import { SplitLayout } from './SplitLayout';

function SessionNavigator() {
  const theme = useAppTheme();
  const store = useStore<SessionStoreState>();
  const { pendingRecoveryCode } = useSpaceMetadata();
  const [initialState] = useState(() => ({ routes: store.getState().view.routes }));

  function storeRoutes(state: NavigationState | undefined) {
    if (state)
      store.dispatch(setRoutes(state.routes.map(({ name, params }) => ({ name, params }))));
  }

  return (
    <NavigationContainer
      theme={theme.navigation}
      initialState={initialState}
      onStateChange={storeRoutes}
      documentTitle={{ enabled: false }}
    >
      <ToastProvider>
        <PromptProvider>
          {pendingRecoveryCode?.isRequired ? (
            <SetupRecoveryCodeScreen />
          ) : (
            <SplitLayout>
              <RouteStack status="unlocked" />
              <SessionEffects />
            </SplitLayout>
          )}
        </PromptProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

/** Everything private is below this component, so unmounting it at lock drops all of it. */
export function SessionRoot({ session }: { session: Session }) {
  const [store] = useState(() => createSessionStore(session));
  return (
    <SessionContext value={session}>
      <Provider store={store}>
        {/* A stored view that fails to render would otherwise fail at every unlock. */}
        <ErrorBoundary onReset={() => store.dispatch(resetView())}>
          <SessionNavigator />
        </ErrorBoundary>
      </Provider>
    </SessionContext>
  );
}
