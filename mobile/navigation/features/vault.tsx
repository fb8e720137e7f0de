import { CardDetailScreen } from '../../screens/vault/card/CardDetailScreen';
import { CardFormScreen } from '../../screens/vault/card/CardFormScreen';
import { useCardReminderSync } from '../../screens/vault/card/useCardReminders';
import { DocumentDetailScreen } from '../../screens/vault/document/DocumentDetailScreen';
import { DocumentFormScreen } from '../../screens/vault/document/DocumentFormScreen';
import { OtherItemDetailScreen } from '../../screens/vault/other/OtherItemDetailScreen';
import { OtherItemFormScreen } from '../../screens/vault/other/OtherItemFormScreen';
import { PasswordDetailScreen } from '../../screens/vault/password/PasswordDetailScreen';
import { PasswordFormScreen } from '../../screens/vault/password/PasswordFormScreen';
import { usePhotoCleanup } from '../../screens/vault/photo/usePhotoCleanup';

export const vaultRoutes = {
  PasswordDetail: PasswordDetailScreen,
  PasswordForm: PasswordFormScreen,
  CardDetail: CardDetailScreen,
  CardForm: CardFormScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentForm: DocumentFormScreen,
  OtherItemDetail: OtherItemDetailScreen,
  OtherItemForm: OtherItemFormScreen,
};

export function useVaultEffects(): void {
  useCardReminderSync();
  usePhotoCleanup();
}
