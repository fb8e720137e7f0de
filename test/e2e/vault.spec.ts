import { type AppDriver, expect, test } from './fixtures';

async function openSection(app: AppDriver, name: string) {
  await app.openSampleBook();
  await app.selectTab('Vault');
  await app.selectTab(name);
}

async function pickBackPhoto(app: AppDriver, buffer: Buffer) {
  await app.pressButton('Add back photo');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose from your photos');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns a 4000 x 3000 JPEG whose EXIF segment holds `marker`. */
async function createJpegWithExif(app: AppDriver, marker: string) {
  const dataUri = await app.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  const payload = Buffer.from(`Exif\0\0MM\0*\0\0\0\b\0\0\0\0\0\0${marker}`, 'latin1');
  const segmentHeader = Buffer.of(0xff, 0xe1, 0, payload.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

test('walks through cards', async ({ app }) => {
  await openSection(app, 'Cards');
  await app.captureScreen('vault-cards');

  await app.pressButton(/^Harbour Bank/);
  await app.captureScreen('vault-card-no-reminder');
  await app.pressButton('Turn on reminders');
  await expect(app.getText(/^Reminder on /)).toBeVisible();
  await app.pressButton('Show Card number');
  await expect(app.getText(/^4000 0000 \d{4} 4821$/)).toBeVisible();
  await app.captureScreen('vault-card-detail');
  await app.pressButton('Back');

  await app.pressButton('New card');
  await app.captureScreen('vault-card-form-empty');
  await app.pressButton('Save');
  await app.captureScreen('vault-card-form-error');
  await app.fillField('Bank name', 'Aurora Bank');
  await app.fillField('Card holder', 'Robin Ashdown');
  await app.fillField('Card number', '4111-1111-1111-1112');
  await app.getField('Expiry').pressSequentially('0999');
  await expect(app.getField('Expiry')).toHaveValue('09/99');
  await app.captureScreen('vault-card-form-warning');
  await app.pressButton('Purple', 'radio');
  await app.selectDevChoice('Permission result', 'denied');
  await app.pressButton('Save');
  await expect(app.getText('Saved with no reminder')).toBeVisible();
  await app.captureScreen('vault-card-saved');
});

test('walks through documents', async ({ app }) => {
  await openSection(app, 'Documents');
  await app.captureScreen('vault-documents');

  await app.pressButton(/^Sam Ashdown/);
  await app.captureScreen('vault-document-expiring');
  await app.pressButton('Back');
  await app.pressButton(/^Robin Ashdown/);
  await app.captureScreen('vault-document-detail');
  await app.pressButton('Show front photo');
  await expect(app.page.getByRole('img', { name: 'Front' })).toBeVisible();
  await app.captureScreen('vault-photo');
  await app.pressButton('Zoom in');
  await app.captureScreen('vault-photo-zoomed');
  await app.pressButton('Done');
  await app.pressButton('Back');

  await app.pressButton('New document');
  await app.pressButton('Save');
  await app.captureScreen('vault-document-form-error');
  await app.fillField('Name', 'Alex Ashdown');
  await app.selectDevChoice('Permission result', 'denied');
  await app.pressButton('Add front photo');
  await app.captureScreen('vault-photo-source');
  await app.pressButton('Take a photo');
  await app.captureScreen('vault-camera-denied');
  await app.pressButton('Cancel');
  await app.selectDevChoice('Permission result', 'granted');
  await app.pressButton('Add front photo');
  await app.pressButton('Take a photo');
  await app.captureScreen('vault-camera');
  await app.pressButton('Take the photo');
  await pickBackPhoto(app, Buffer.from('not an image'));
  await expect(app.getText(/^That image could not be read/)).toBeVisible();
  await app.page.getByRole('button', { name: 'Remove front photo' }).scrollIntoViewIfNeeded();
  await app.captureScreen('vault-photo-unreadable');
  await app.pressButton('Save');
  await expect(app.getText('Alex Ashdown')).toBeVisible();
});

test('resizes a picked photo and strips its EXIF', async ({ app }) => {
  await openSection(app, 'Documents');
  await app.pressButton('New document');

  await pickBackPhoto(app, await createJpegWithExif(app, 'GPS 53.35N'));
  await app.page.getByRole('button', { name: 'Remove back photo' }).scrollIntoViewIfNeeded();
  await app.captureScreen('vault-document-form');
  await app.pressButton('Show back photo');

  const image = app.page.locator('img[src^="data:image/jpeg"]');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
  expect(atob((await image.getAttribute('src')).split(',')[1])).not.toMatch(/Exif|GPS 53/);
});

test('zooms a photo on a double tap and pans it on a drag', async ({ app }) => {
  await openSection(app, 'Documents');
  await app.pressButton(/^Robin Ashdown/);
  await app.pressButton('Show back photo');
  const image = app.page.getByRole('img', { name: 'Back' });
  await expect(image).toHaveJSProperty('complete', true);
  const { x, y, width, height } = await image.boundingBox();
  const { mouse } = app.page;

  await mouse.dblclick(x + 10, y + height / 2);
  await expect.poll(async () => (await image.boundingBox()).width).toBe(width * 3);

  await mouse.down();
  await mouse.move(x + width, y + height / 2, { steps: 10 });
  await mouse.up();
  await expect.poll(async () => (await image.boundingBox()).x).toBeGreaterThan(x - width / 2);
});

test('walks through other items', async ({ app }) => {
  await openSection(app, 'Other');
  await app.captureScreen('vault-others');

  await app.pressButton(/^Studio/);
  await app.pressButton('Show Door code');
  await app.captureScreen('vault-other-detail');
  await app.pressButton('Edit');
  await app.pressButton('Add a field');
  await app.fillField('Value of field 3', '1180');
  await app.pressButton('Save');
  await app.captureScreen('vault-other-form-error');
  await app.fillField('Name of field 3', 'Key safe');
  await app.pressButton('Save');
  await expect(app.getText('Key safe')).toBeVisible();
});

test('shows an empty state in each section', async ({ app }) => {
  await app.createBook('correct horse battery');
  await app.selectTab('Vault');
  for (const section of ['Passwords', 'Cards', 'Documents', 'Other']) {
    await app.selectTab(section);
    await expect(app.getText(/^Keep .* here$/)).toBeVisible();
    await app.captureScreen(`vault-empty-${section.toLowerCase()}`);
  }
});
