import { createTestBook, relockBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { createTestDevice } from '../../../test/support/testDevice';
import { REGISTRY_PATH } from '../../storage/paths';
import { changePassword } from '../changePassword';
import { SessionManager } from '../sessionManager';

it('reports a committed password change as changed when reads start to fail', async () => {
  const device = createTestDevice();
  const openDatabase = jest.spyOn(device, 'openDatabase');
  const { session } = await createTestBook({ device });
  const registryDatabase = await openDatabase.mock.results[0].value;
  jest.spyOn(registryDatabase, 'queryRows').mockRejectedValue(new Error('SQLITE_IOERR'));

  const result = await changePassword(session.device, session.cipher, 'a new password');

  expect(result).toEqual({ status: 'changed' });
});

it('moves from setup to locked when the new book is stored but fails to open', async () => {
  const device = createTestDevice();
  const manager = await SessionManager.open(device);
  jest.spyOn(device.files, 'listDirectory').mockRejectedValueOnce(new Error('EIO'));

  await expect(manager.createBook(TEST_PASSWORD)).rejects.toThrow('EIO');

  expect(manager.state.getValue()).toEqual({ status: 'locked' });
});

it('opens the book when a device setting is malformed', async () => {
  const { device } = await createTestBook();
  const database = await device.openDatabase(REGISTRY_PATH);
  await database.runTransaction([
    { sql: `INSERT INTO settings VALUES ('widgetShortcuts', '["no')` },
  ]);

  const session = await relockBook(await SessionManager.open(device));

  const { settings } = session.device.registry.content.getValue();
  expect(settings.widgetShortcuts).toEqual(['note', 'transaction']);
});
