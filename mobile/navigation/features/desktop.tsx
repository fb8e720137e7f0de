export const desktopRoutes = {};

export function useDesktopEffects(): void {}
