import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSessionSelector } from '../state/sessionStore';

type Routes = ReactNavigation.RootParamList;

type RouteArguments = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

/**
 * Navigation from a tab. In the wide layout the tab stays visible beside the stack, so opening a
 * route replaces the open ones instead of being pushed on top of them.
 */
export function useDetailNavigation() {
  const navigation = useNavigation();
  return useMemo(() => {
    function replaceDetailRoutes(routes: { name: string; params?: object }[]) {
      navigation.dispatch((state) =>
        CommonActions.reset({
          index: routes.length,
          routes: [...state.routes.slice(0, 1).map(({ key, name }) => ({ key, name })), ...routes],
        }),
      );
    }
    return {
      openDetail: (...[name, params]: RouteArguments) => replaceDetailRoutes([{ name, params }]),
      closeDetail: () => replaceDetailRoutes([]),
    };
  }, [navigation]);
}

/** True while a route shows this record, so that its list row can be highlighted. */
export function useIsRecordOpen(recordId: string): boolean {
  return useSessionSelector((state) =>
    state.view.routes.some((route) => route.params?.recordId === recordId),
  );
}
