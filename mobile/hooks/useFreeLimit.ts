import { countRemainingFreeItems } from '../../src/billing/freeLimit';
import { usePrompts } from '../state/prompts';
import { useSession } from '../state/services';
import { useDeviceSettings } from './useDeviceSettings';

export function useFreeLimit() {
  const { records } = useSession();
  const { purchased } = useDeviceSettings();
  const { promptPurchase } = usePrompts();

  /** Await it before opening the form of a new vault item or log entry. It may show the paywall. */
  async function ensureItemAllowed(): Promise<boolean> {
    if (purchased) return true;
    return countRemainingFreeItems(await records.waitUntilLoaded()) > 0 || promptPurchase();
  }

  /** Runs `write`, and once more if it reached the free limit and the user then purchased. */
  async function retryAfterPurchase<Result extends { status: string }>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    const result = await write();
    return result.status === 'limitReached' && (await promptPurchase()) ? write() : result;
  }

  return { ensureItemAllowed, retryAfterPurchase };
}
