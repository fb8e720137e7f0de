import fc from 'fast-check';

import { createBookWithDecoy, DECOY_PASSWORD } from '../../../test/support/decoyBook';
import { addRecords, buildNote } from '../../../test/support/records';
import { relockBook, requireSession, TEST_PASSWORD } from '../../../test/support/testBook';
import { decodeRecoveryCode } from '../../crypto/recoveryCode';
import { deletePermanently, moveToRecycleBin } from '../../recycleBin/recycleBin';
import { disableBiometrics, enableBiometrics } from '../biometricUnlock';
import { changePassword } from '../changePassword';
import { clearDecoy, setDecoyPassword } from '../decoy';
import { confirmRecoveryCode, issueRecoveryCode } from '../recovery';

const ACTIONS = {
  changePassword: ({ device, cipher }, password) => changePassword(device, cipher, password),
  setDecoyPassword,
  clearDecoy,
  enableBiometrics: ({ device, cipher }) => enableBiometrics(device, cipher, 'prompt'),
  disableBiometrics: ({ device }) => disableBiometrics(device),
  async replaceRecoveryCode(session) {
    await issueRecoveryCode(session);
    await confirmRecoveryCode(session);
  },
  async addAndDeleteNote(session) {
    const [recordId] = await addRecords(session, [buildNote()]);
    await moveToRecycleBin(session.records, recordId);
  },
  async emptyRecycleBin({ records }) {
    const recordIds = (await records.waitUntilLoaded()).deleted.map(({ id }) => id);
    await deletePermanently(records, recordIds);
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  password: fc.constantFrom(TEST_PASSWORD, DECOY_PASSWORD, 'a third password'),
});

function readPrimaryBytes({ device, manager }) {
  const { salts, spaces } = manager.device.registry.content.getValue();
  const [row] = spaces;
  const files = [...device.disk.readAllFiles()]
    .filter(([path]) => path.includes(row.directoryName))
    .map(([path, bytes]) => [path, bytes.toString('base64')]);
  return { salts, row, files };
}

it('keeps the primary byte-identical and openable after any actions in a decoy', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
    const book = await createBookWithDecoy();
    const { manager, session: primary, recoveryWords } = book;
    await primary.media.writeFile(primary.records.createRecordId(), Uint8Array.of(1, 2, 3));
    const decoy = await relockBook(manager, DECOY_PASSWORD);
    const expectedBytes = readPrimaryBytes(book);

    for (const { actionName, password } of steps) await ACTIONS[actionName](decoy, password);

    expect(expectedBytes.files).toHaveLength(2);
    expect(readPrimaryBytes(book)).toEqual(expectedBytes);
    expect((await relockBook(manager)).cipher.spaceId).toBe(primary.cipher.spaceId);
    manager.lock();
    const { entropy } = decodeRecoveryCode(recoveryWords.join(' '));
    const recovered = requireSession(await manager.recoverBook(entropy, 'after recovery'));
    expect(recovered.cipher.spaceId).toBe(primary.cipher.spaceId);
    await manager.close();
  });

  await fc.assert(property, { numRuns: 30 });
});
