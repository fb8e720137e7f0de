export const backupRoutes = {};

export function useBackupEffects(): void {}
