import { inspect } from 'node:util';

import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { SessionLockedError } from '../../crypto/spaceCipher';
import { enableBiometrics } from '../biometricUnlock';
import { changePassword } from '../changePassword';

describe('password unlock', () => {
  it('accepts a decomposed accent for a composed one', async () => {
    const { manager } = await createTestBook({ password: 'caf\u00e9 au lait' });
    manager.lock();

    expect(await manager.unlockWithPassword('cafe\u0301 au lait')).toMatchObject({
      status: 'unlocked',
    });
  });

  it('does not trim the password', async () => {
    const { manager } = await createTestBook();
    manager.lock();

    expect(await manager.unlockWithPassword(`${TEST_PASSWORD} `)).toEqual({
      status: 'invalidPassword',
    });
  });

  it.each([TEST_PASSWORD, 'wrong password'])('derives two keys for "%s"', async (password) => {
    const { device, manager } = await createTestBook();
    manager.lock();
    const deriveKey = jest.spyOn(device.crypto, 'deriveKey');

    await manager.unlockWithPassword(password);

    expect(deriveKey).toHaveBeenCalledTimes(2);
  });

  it('is discarded when the app locks during the derivation', async () => {
    const { manager } = await createTestBook();
    manager.lock();

    const unlocking = manager.unlockWithPassword(TEST_PASSWORD);
    manager.lock();

    expect(await unlocking).toEqual({ status: 'interrupted' });
    expect(manager.state.getValue()).toEqual({ status: 'locked' });
  });

  it('accepts only the new password after a change', async () => {
    const { manager, session } = await createTestBook();

    await changePassword(manager.device, session.cipher, 'a new password');
    manager.lock();

    expect(await manager.unlockWithPassword(TEST_PASSWORD)).toEqual({ status: 'invalidPassword' });
    expect(await manager.unlockWithPassword('a new password')).toMatchObject({
      status: 'unlocked',
    });
  });
});

describe('setup', () => {
  it('refuses a password of fewer than 8 characters', async () => {
    await expect(createTestBook({ password: '😀😀😀😀' })).rejects.toThrow('tooShort');
  });

  it('refuses to replace an existing book', async () => {
    const { manager } = await createTestBook();

    manager.lock();

    await expect(manager.createBook('another password')).rejects.toThrow('empty registry');
  });
});

describe('lock', () => {
  it('destroys the data key', async () => {
    const { manager, session } = await createTestBook();

    await manager.close();

    expect(() => session.cipher.sealJson('record', 1, {})).toThrow(SessionLockedError);
  });

  it('leaves no plaintext reachable from the session', async () => {
    const { manager, session } = await createTestBook();
    await addRecords(session, [buildNote({ title: 'MARKED' })]);
    session.drafts.setDraft('form', 'MARKED');

    await manager.close();

    expect(inspect(session, { depth: null })).not.toContain('MARKED');
  });
});

describe('biometric unlock', () => {
  async function createLockedBook(outcome) {
    const book = await createTestBook();
    await enableBiometrics(book.manager.device, book.session.cipher, 'prompt');
    book.manager.lock();
    book.device.biometrics.outcome = outcome;
    return { ...book, getSettings: () => book.manager.device.registry.content.getValue().settings };
  }

  it('opens the book without verifying the password', async () => {
    const { manager } = await createLockedBook('success');

    const { session } = await manager.unlockWithBiometrics('prompt');

    expect(session.isPasswordVerified).toBe(false);
  });

  it('stays enabled after a cancelled prompt', async () => {
    const { manager, getSettings } = await createLockedBook('cancelled');

    expect(await manager.unlockWithBiometrics('prompt')).toEqual({ status: 'cancelled' });
    expect(getSettings().wrappedKeyByBiometrics).not.toBeNull();
  });

  it('is disabled when the OS has lost the key', async () => {
    const { manager, getSettings } = await createLockedBook('keyLost');

    expect(await manager.unlockWithBiometrics('prompt')).toEqual({ status: 'keyLost' });
    expect(getSettings().wrappedKeyByBiometrics).toBeNull();
  });
});
