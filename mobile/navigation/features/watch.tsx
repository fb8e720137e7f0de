export const watchRoutes = {};

export function useWatchEffects(): void {}
