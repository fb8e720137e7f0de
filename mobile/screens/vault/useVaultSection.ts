import type { VaultSection } from '../../../src/vault/vaultSections';
import { createViewStateHook } from '../../hooks/viewState';

export const useVaultSection = createViewStateHook<VaultSection>('vault.section', 'password');
