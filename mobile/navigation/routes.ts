import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentProps, ComponentType } from 'react';

import { LockScreen } from '../screens/lock/LockScreen';
import { RecoveryScreen } from '../screens/lock/RecoveryScreen';
import { ChangePasswordScreen } from '../screens/me/ChangePasswordScreen';
import { NewRecoveryCodeScreen } from '../screens/me/NewRecoveryCodeScreen';
import { SetupPasswordScreen } from '../screens/setup/SetupPasswordScreen';
import { WelcomeScreen } from '../screens/setup/WelcomeScreen';
import { notesRoutes } from './features/notes';
import { vaultRoutes } from './features/vault';
import { recordsRoutes } from './features/records';
import { spendingRoutes } from './features/spending';
import { settingsRoutes } from './features/settings';
import { backupRoutes } from './features/backup';
import { watchRoutes } from './features/watch';
import { desktopRoutes } from './features/desktop';
import { HomeScreen } from './HomeScreen';

/**
 * The routes of each session state; the first is the initial route. The names and params of
 * `unlocked` routes are stored with the view, so params hold JSON ids and never content.
 */
export const routeTable = {
  setup: { Welcome: WelcomeScreen, SetupPassword: SetupPasswordScreen },
  locked: { Lock: LockScreen, Recovery: RecoveryScreen },
  unlocked: {
    Home: HomeScreen,
    ...notesRoutes,
    ...vaultRoutes,
    ...recordsRoutes,
    ...spendingRoutes,
    ...settingsRoutes,
    ...backupRoutes,
    ...watchRoutes,
    ...desktopRoutes,
    ChangePassword: ChangePasswordScreen,
    NewRecoveryCode: NewRecoveryCodeScreen,
  },
} satisfies Record<string, Record<string, ComponentType<never>>>;

type Screens = typeof routeTable.setup & typeof routeTable.locked & typeof routeTable.unlocked;

/** Each screen declares its params with `StaticScreenProps`. */
type RouteParams = {
  [Name in keyof Screens]: ComponentProps<Screens[Name]> extends StaticScreenProps<infer Params>
    ? Params
    : undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}
