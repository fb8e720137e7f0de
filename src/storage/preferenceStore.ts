import type { z } from 'zod';

import { createObservable, type MutableObservable, type Observable } from '../common/observable';
import type { SealedValueTable } from './sealedValueTable';
import type { StorageQueue } from './storageQueue';

/** A preference of one space, declared by the feature that uses it. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export type PreferenceValues = Readonly<Record<string, unknown>>;

/** Values can come from a backup, so one that fails its schema yields the default. */
export function parsePreference<Value>(
  values: PreferenceValues,
  preference: Preference<Value>,
): Value {
  const result = preference.schema.safeParse(values[preference.key]);
  return result.success ? result.data : preference.defaultValue;
}

export class PreferenceStore {
  readonly values: Observable<PreferenceValues>;

  private constructor(
    private readonly table: SealedValueTable,
    private readonly queue: StorageQueue,
    private readonly currentValues: MutableObservable<PreferenceValues>,
  ) {
    this.values = currentValues;
  }

  static async open(table: SealedValueTable, queue: StorageQueue): Promise<PreferenceStore> {
    const entries = await table.readEntries();
    const values: PreferenceValues = Object.fromEntries(
      entries.map(({ key, value }) => [key, value]),
    );
    return new PreferenceStore(table, queue, createObservable(values));
  }

  getPreference<Value>(preference: Preference<Value>): Value {
    return parsePreference(this.values.getValue(), preference);
  }

  setPreference<Value>(preference: Preference<Value>, value: Value): Promise<void> {
    return this.setValues({ [preference.key]: value });
  }

  setValues(values: PreferenceValues): Promise<void> {
    return this.queue.enqueueJob(async () => {
      await this.table.writeEntries(Object.entries(values).map(([key, value]) => ({ key, value })));
      this.currentValues.setValue({ ...this.values.getValue(), ...values });
    });
  }

  /** Drops every value from memory. Called once the queue has drained at lock. */
  clearValues(): void {
    this.currentValues.setValue({});
  }
}
