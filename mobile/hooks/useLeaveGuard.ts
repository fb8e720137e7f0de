import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useSessionAction } from './useSessionAction';

/** Holds back every way of leaving the screen until `confirmClose` resolves to true. */
export function useLeaveGuard(confirmClose: () => Promise<boolean>): void {
  const navigation = useNavigation();
  const [requestLeave] = useSessionAction(
    async (leaveScreen: () => void) => (await confirmClose()) && leaveScreen(),
  );
  usePreventRemove(true, ({ data }) => requestLeave(() => navigation.dispatch(data.action)));
}
