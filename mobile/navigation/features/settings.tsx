export const settingsRoutes = {};

export function useSettingsEffects(): void {}
