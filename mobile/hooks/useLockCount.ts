import { useServices } from '../state/services';
import { useObservable } from './useObservable';

/** As a React `key`, discards a typed password or recovery code whenever the app locks. */
export function useLockCount(): number {
  const { sessionManager } = useServices();
  useObservable(sessionManager.state);
  return sessionManager.lockCount;
}
