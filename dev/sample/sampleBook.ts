import type { CoreAdapters } from '../../src/ports/adapters';
import { confirmRecoveryCode } from '../../src/session/recovery';
import type { Session } from '../../src/session/session';
import { SessionManager } from '../../src/session/sessionManager';
import { addSampleNotes } from './sampleNotes';
import { addSampleVaultItems } from './sampleVaultItems';
import { addSampleLogs } from './sampleLogs';
import { addSampleSpending } from './sampleSpending';
import { SAMPLE_PASSWORD } from './samplePassword';
import { addSamplePasswords } from './samplePasswordItems';

async function addSampleContent(session: Session): Promise<void> {
  await addSamplePasswords(session);
  await addSampleSpending(session);
  await addSampleLogs(session);
  await addSampleVaultItems(session);
  await addSampleNotes(session);
}

/** Creates a purchased book and fills it. An existing book is left as it is. */
export async function createSampleBook(
  adapters: CoreAdapters,
  addContent = addSampleContent,
): Promise<void> {
  const manager = await SessionManager.open(adapters);
  const result =
    manager.state.getValue().status === 'setup' ? await manager.createBook(SAMPLE_PASSWORD) : null;
  if (result?.status === 'unlocked') {
    const { session } = result;
    await confirmRecoveryCode(session);
    await manager.device.registry.applyChange(() => ({ settings: { purchased: true } }));
    await addContent(session);
  }
  await manager.close();
}
