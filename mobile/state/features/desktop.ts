export type DesktopAdapters = object;
