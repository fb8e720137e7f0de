import { createBookWithDecoy, DECOY_PASSWORD } from '../../../test/support/decoyBook';
import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, relockBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { finalizeRestore } from '../../backup/inactiveDirectories';
import { SessionLockedError } from '../../crypto/spaceCipher';
import { SPACES_DIRECTORY } from '../../storage/paths';
import { createSpaceDirectory } from '../../storage/spaceStorage';
import { enableBiometrics } from '../biometricUnlock';
import { changePassword } from '../changePassword';
import { clearDecoy, setDecoyPassword } from '../decoy';

const NESTED_PASSWORD = 'a third password';

const getRegistry = (manager) => manager.device.registry.content.getValue();

async function readNoteTitles(manager, password) {
  const { records } = await relockBook(manager, password);
  return (await records.waitUntilLoaded()).note.map(({ title }) => title);
}

async function createBookWithNestedDecoy() {
  const book = await createBookWithDecoy();
  await setDecoyPassword(await relockBook(book.manager, DECOY_PASSWORD), NESTED_PASSWORD);
  return book;
}

async function enablePasswordlessAccess({ device, cipher }) {
  await enableBiometrics(device, cipher, 'prompt');
  await device.registry.applyChange(() => ({ settings: { watchPairing: {} } }));
}

describe('setting a decoy', () => {
  it('disables biometrics and unpairs the watch', async () => {
    const { manager, session } = await createTestBook();
    await enablePasswordlessAccess(session);

    await setDecoyPassword(session, DECOY_PASSWORD);

    expect(getRegistry(manager).settings).toMatchObject({
      wrappedKeyByBiometrics: null,
      watchPairing: null,
    });
  });

  it.each([TEST_PASSWORD, DECOY_PASSWORD])(
    'refuses "%s" in the space that it opens',
    async (password) => {
      const { manager } = await createBookWithDecoy();

      const result = await setDecoyPassword(await relockBook(manager, password), password);

      expect(result).toEqual({ status: 'matchesOwnPassword' });
    },
  );

  it('creates nothing when the app locks during the derivation', async () => {
    const { manager, session } = await createTestBook();

    const setting = setDecoyPassword(session, DECOY_PASSWORD);
    manager.lock();

    await expect(setting).rejects.toThrow(SessionLockedError);
    expect(getRegistry(manager).spaces).toHaveLength(1);
  });

  it('deletes the new directory when the commit fails', async () => {
    const { device, session } = await createTestBook();
    jest.spyOn(session, 'updateSpace').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(setDecoyPassword(session, DECOY_PASSWORD)).rejects.toThrow('SQLITE_FULL');
    expect(await device.files.listDirectory(SPACES_DIRECTORY)).toHaveLength(1);
  });
});

describe('changing the decoy password', () => {
  it("keeps the decoy's content", async () => {
    const { manager } = await createBookWithDecoy();
    await addRecords(await relockBook(manager, DECOY_PASSWORD), [buildNote({ title: 'Cover' })]);

    await setDecoyPassword(await relockBook(manager), 'a new password');

    expect(await readNoteTitles(manager, 'a new password')).toEqual(['Cover']);
  });

  it('invalidates the old password', async () => {
    const { manager, session } = await createBookWithDecoy();

    await setDecoyPassword(session, 'a new password');
    manager.lock();

    expect(await manager.unlockWithPassword(DECOY_PASSWORD)).toEqual({ status: 'invalidPassword' });
  });

  it("refuses the password of the decoy's own decoy", async () => {
    const { manager } = await createBookWithNestedDecoy();

    const result = await setDecoyPassword(await relockBook(manager), NESTED_PASSWORD);

    expect(result).toEqual({ status: 'matchesNestedDecoy' });
  });
});

describe('a password that two spaces would share', () => {
  it('is refused by the primary', async () => {
    const { session } = await createBookWithDecoy();

    const result = await changePassword(session.device, session.cipher, DECOY_PASSWORD);

    expect(result).toEqual({ status: 'matchesDecoy' });
  });

  it('is accepted by the decoy, and then opens the primary', async () => {
    const { manager } = await createBookWithDecoy();
    const { device, cipher } = await relockBook(manager, DECOY_PASSWORD);

    expect(await changePassword(device, cipher, TEST_PASSWORD)).toEqual({ status: 'changed' });
    expect(await readNoteTitles(manager, TEST_PASSWORD)).toEqual(['Real note']);
  });

  it("is accepted for the decoy's own decoy, and then opens the primary", async () => {
    const { manager } = await createBookWithDecoy();
    const decoy = await relockBook(manager, DECOY_PASSWORD);

    expect(await setDecoyPassword(decoy, TEST_PASSWORD)).toEqual({ status: 'created' });
    expect(await readNoteTitles(manager, TEST_PASSWORD)).toEqual(['Real note']);
  });
});

describe('clearing a decoy', () => {
  it("leaves only the primary's row and directory", async () => {
    const { device, manager } = await createBookWithNestedDecoy();
    const nestedDecoy = await relockBook(manager, NESTED_PASSWORD);
    const inactiveDirectoryNames = [await createSpaceDirectory(device)];
    await nestedDecoy.updateSpace(() => ({ metadata: { inactiveDirectoryNames } }));

    await clearDecoy(await relockBook(manager));

    expect(getRegistry(manager).spaces).toHaveLength(1);
    expect(await device.files.listDirectory(SPACES_DIRECTORY)).toHaveLength(1);
    expect(await readNoteTitles(manager, TEST_PASSWORD)).toEqual(['Real note']);
  });

  it('completes a failed deletion at the next unlock', async () => {
    const { device, manager, session } = await createBookWithDecoy();
    jest.spyOn(device.files, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
    await clearDecoy(session);

    await finalizeRestore(await relockBook(manager));

    expect(await device.files.listDirectory(SPACES_DIRECTORY)).toHaveLength(1);
  });

  it("cancels every decoy's reminders, and keeps the primary's", async () => {
    const { device, manager } = await createBookWithNestedDecoy();
    const passwords = { primary: TEST_PASSWORD, decoy: DECOY_PASSWORD, nested: NESTED_PASSWORD };
    for (const [notificationId, password] of Object.entries(passwords)) {
      const session = await relockBook(manager, password);
      await device.notifications.scheduleNotification({ notificationId });
      await session.updateSpace(() => ({ metadata: { reminders: [{ notificationId }] } }));
    }

    await clearDecoy(await relockBook(manager));

    expect([...device.notifications.scheduled.keys()]).toEqual(['primary']);
  });

  it("removes the decoy's biometric key and watch pairing", async () => {
    const { manager } = await createBookWithDecoy();
    await enablePasswordlessAccess(await relockBook(manager, DECOY_PASSWORD));

    await clearDecoy(await relockBook(manager));

    expect(getRegistry(manager).settings).toMatchObject({
      wrappedKeyByBiometrics: null,
      watchPairing: null,
    });
  });
});

describe.each([
  ['with a decoy', createBookWithDecoy],
  ['without a decoy', createTestBook],
])('an unlock %s', (_, createBook) => {
  it.each([TEST_PASSWORD, DECOY_PASSWORD, 'wrong password'])(
    'derives exactly two keys for "%s"',
    async (password) => {
      const { device, manager } = await createBook();
      manager.lock();
      const deriveKey = jest.spyOn(device.crypto, 'deriveKey');

      await manager.unlockWithPassword(password);

      expect(deriveKey).toHaveBeenCalledTimes(2);
    },
  );
});
