export const recordsRoutes = {};

export function useRecordsEffects(): void {}
