import { inspectBackup } from '../backup/backupFile';
import type { FormatFailure } from '../backup/formatVersion';
import type { ReadableFile } from '../ports/backupFiles';
import type { DeviceContext } from '../session/deviceContext';

/** Records the purchase that a backup carries, and imports nothing else from it. */
export async function restorePurchaseFromBackup(
  { adapters, registry }: DeviceContext,
  file: ReadableFile,
  password: string,
): Promise<{ status: 'restored' | 'notPurchased' } | FormatFailure> {
  const result = await inspectBackup(adapters.crypto, file, password);
  if (result.status !== 'opened') return result;
  if (!result.manifest.purchased) return { status: 'notPurchased' };
  await registry.applyChange(() => ({ settings: { purchased: true } }));
  return { status: 'restored' };
}
