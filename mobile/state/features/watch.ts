export type WatchAdapters = object;
