import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import { type AppDriver, expect, test } from './fixtures';

const DECOY_PASSWORD = 'quiet harbour morning';

async function confirmPassword(app: AppDriver) {
  await app.fillField('Password', SAMPLE_PASSWORD);
  await app.pressButton('Continue');
}

async function saveDecoyPassword(app: AppDriver, password: string) {
  await app.fillField('Decoy password', password);
  await app.fillField('Type it again', password);
  await app.pressButton('Save');
}

test('walks through setting, opening and removing a decoy', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.pressButton(/^Decoy password/);
  await app.captureScreen('decoy-not-set');

  await app.pressButton('Set a decoy password');
  await app.captureScreen('decoy-password-check');
  await confirmPassword(app);
  await saveDecoyPassword(app, SAMPLE_PASSWORD);
  await expect(app.getText('That password opens this book. Choose another.')).toBeVisible();
  await app.captureScreen('decoy-form-error');
  await saveDecoyPassword(app, DECOY_PASSWORD);
  await expect(app.getText('Decoy password set')).toBeVisible();
  await app.captureScreen('decoy-set');

  await app.runDevAction('Leave the app and come back');
  await app.unlockBook(DECOY_PASSWORD);
  await expect(app.getText('Write your first entry')).toBeVisible();
  await app.selectTab('Me');
  await app.captureScreen('decoy-me');

  await app.pressButton('Lock now');
  await app.unlockBook(SAMPLE_PASSWORD);
  await app.pressButton('Back');
  await app.pressButton('Face unlock', 'switch');
  await app.captureScreen('decoy-face-unlock-warning');
  await app.pressButton('Cancel');

  await app.pressButton(/^Decoy password/);
  await app.pressButton('Remove decoy');
  await app.captureScreen('decoy-remove');
  await app.pressButton('Erase the decoy');
  await confirmPassword(app);
  await expect(app.getText('Set a decoy password')).toBeVisible();
});
