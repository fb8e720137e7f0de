export const spendingRoutes = {};

export function useSpendingEffects(): void {}
