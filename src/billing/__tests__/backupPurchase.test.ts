import { BACKUP_PASSWORD, createBackupFile } from '../../../test/support/backups';
import { createTestBook } from '../../../test/support/testBook';
import { restorePurchaseFromBackup } from '../backupPurchase';

async function restorePurchase({ purchased = true, password = BACKUP_PASSWORD }) {
  const file = await createBackupFile((await createTestBook({ purchased })).session);
  const { device } = (await createTestBook({ purchased: false })).session;
  const { status } = await restorePurchaseFromBackup(device, file, password);
  return { status, purchased: device.registry.content.getValue().settings.purchased };
}

it('records the purchase of a purchased book', async () => {
  expect(await restorePurchase({})).toEqual({ status: 'restored', purchased: true });
});

it('records nothing from a free book', async () => {
  expect(await restorePurchase({ purchased: false })).toEqual({
    status: 'notPurchased',
    purchased: false,
  });
});

it('records nothing with a wrong password', async () => {
  expect(await restorePurchase({ password: 'wrong password' })).toEqual({
    status: 'invalid',
    purchased: false,
  });
});
