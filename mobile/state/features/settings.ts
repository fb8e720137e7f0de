export type SettingsAdapters = object;
