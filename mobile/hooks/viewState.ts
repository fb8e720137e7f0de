import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { useSessionSelector } from '../state/sessionStore';
import { setViewValue } from '../state/viewSlice';

/**
 * Returns a hook like `useState` whose JSON value survives a lock, a restart and a layout change.
 * Stored values are not validated, so a change to the type of `Value` needs a new `key`.
 */
export function createViewStateHook<Value>(key: string, defaultValue: Value) {
  return function useViewState(): [Value, (value: Value) => void] {
    const dispatch = useDispatch();
    const storedValue = useSessionSelector((state) => state.view.values[key] as Value | undefined);
    const setValue = useCallback(
      (value: Value) => void dispatch(setViewValue({ key, value })),
      [dispatch],
    );
    return [storedValue === undefined ? defaultValue : storedValue, setValue];
  };
}
