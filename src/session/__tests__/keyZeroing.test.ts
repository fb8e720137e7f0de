import { createBookWithDecoy } from '../../../test/support/decoyBook';
import { TEST_PASSWORD } from '../../../test/support/testBook';
import { createTestDevice } from '../../../test/support/testDevice';
import { decodeRecoveryCode } from '../../crypto/recoveryCode';
import { enableBiometrics } from '../biometricUnlock';

it('has zeroed every data key and wrapping key after a lock', async () => {
  const device = createTestDevice();
  const spies = [jest.spyOn(device.crypto, 'seal'), jest.spyOn(device.crypto, 'open')];
  const { manager, session, recoveryWords } = await createBookWithDecoy({ device });
  await enableBiometrics(manager.device, session.cipher, 'prompt');
  manager.lock();
  await manager.unlockWithPassword(TEST_PASSWORD);
  manager.lock();
  await manager.unlockWithBiometrics('prompt');
  manager.lock();
  await manager.recoverBook(decodeRecoveryCode(recoveryWords.join(' ')).entropy, 'a new password');

  await manager.close();

  const keys = new Set(spies.flatMap((spy) => spy.mock.calls.map(([key]) => key)));
  expect(keys.size).toBeGreaterThan(10);
  expect([...keys].filter((key) => key.some(Boolean))).toHaveLength(0);
});
