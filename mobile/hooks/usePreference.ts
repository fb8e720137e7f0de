import { type Preference, parsePreference } from '../../src/storage/preferenceStore';
import { useSession } from '../state/services';
import { useObservable } from './useObservable';

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { preferences } = useSession();
  const values = useObservable(preferences.values);
  return [
    parsePreference(values, preference),
    (value) => preferences.setPreference(preference, value),
  ];
}
