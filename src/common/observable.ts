export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
