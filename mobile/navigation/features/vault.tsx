import { PasswordDetailScreen } from '../../screens/vault/password/PasswordDetailScreen';
import { PasswordFormScreen } from '../../screens/vault/password/PasswordFormScreen';

export const vaultRoutes = {
  PasswordDetail: PasswordDetailScreen,
  PasswordForm: PasswordFormScreen,
};

export function useVaultEffects(): void {}
