import { act, screen } from '@testing-library/react-native';

import { TEST_JPEG_BYTES } from '../fakes/fakePhotoLibrary';
import {
  advanceTime,
  createPhone,
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const PHOTO_URI = `data:image/jpeg;base64,${Buffer.from(TEST_JPEG_BYTES).toString('base64')}`;

function listMediaPaths(device: TestDevice) {
  return [...device.disk.readAllFiles().keys()].filter((path) => path.includes('/media/'));
}

async function openNewDocument(device = createPhone()) {
  await launchWithBook([], { device });
  await selectTab('Vault');
  await selectTab('Documents');
  await pressButton('New document');
  await fillField('Name', 'Sam Ashdown');
  return device;
}

async function pickFrontPhoto(device: TestDevice, { durationMs = 0, result = undefined } = {}) {
  await pressButton(/^(Add|Replace) front photo$/);
  await pressButton('Choose from your photos');
  await advanceTime(device, durationMs);
  await act(() => device.photoLibrary.closePicker(result));
}

async function openCamera() {
  await pressButton('Add front photo');
  await pressButton('Take a photo');
}

async function openSavedDocumentWithPhoto() {
  const device = await openNewDocument();
  await pickFrontPhoto(device);
  await pressButton('Save');
  await pressButton(/Sam Ashdown/);
  return device;
}

describe("Android's picker", () => {
  it('attaches the photo with no lock after 20 s', async () => {
    const device = await openNewDocument(createTestDevice('android'));

    await pickFrontPhoto(device, { durationMs: 20_000 });

    expect(screen.getByLabelText('Show front photo')).toBeOnTheScreen();
  });

  it('ends at Lock after two minutes, and the form is intact after unlock', async () => {
    const device = await openNewDocument(createTestDevice('android'));

    await pickFrontPhoto(device, { durationMs: 120_000 });
    expect(screen.getByText('Forgot password?')).toBeOnTheScreen();
    expect(listMediaPaths(device)).toEqual([]);

    await unlockBook();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Ashdown');
  });
});

it('stores a captured photo only as ciphertext', async () => {
  const device = await openNewDocument();
  await openCamera();

  await pressButton('Take the photo');

  expect(listMediaPaths(device)).toHaveLength(1);
  expect(device.disk.findFilesContaining(TEST_JPEG_BYTES)).toEqual([]);
});

it('renders a photo only between a tap and the next lock', async () => {
  const device = await openSavedDocumentWithPhoto();
  const listImages = () =>
    screen.UNSAFE_root.findAll((node) => node.props.source?.uri === PHOTO_URI);
  expect(getRenderedStrings()).not.toContain(PHOTO_URI);

  await pressButton('Show front photo');
  expect(listImages()[0].props.cachePolicy).toBe('none');

  await leaveAndReturn(device);
  await unlockBook();
  expect(getRenderedStrings()).not.toContain(PHOTO_URI);
});

it('deletes a replaced photo only after the save commits', async () => {
  const device = await openSavedDocumentWithPhoto();
  const [replacedPath] = listMediaPaths(device);
  await pressButton('Edit');

  await pickFrontPhoto(device);
  expect(listMediaPaths(device)).toContain(replacedPath);

  await pressButton('Save');
  expect(listMediaPaths(device)).toEqual([expect.not.stringContaining(replacedPath)]);
});

it('keeps the photo in the recycle bin, and deletes it on "Delete forever"', async () => {
  const device = await openSavedDocumentWithPhoto();
  await pressButton('Delete');
  await selectTab('Me');
  await pressButton(/Recycle bin/);
  expect(listMediaPaths(device)).toHaveLength(1);

  await pressButton('Empty bin');
  await pressButton('Delete forever');

  expect(listMediaPaths(device)).toEqual([]);
});

it('deletes the photo of a discarded form', async () => {
  const device = await openNewDocument();
  await pickFrontPhoto(device);

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(listMediaPaths(device)).toEqual([]);
});

it('says when the file of a photo is missing', async () => {
  const device = await openSavedDocumentWithPhoto();
  await device.files.deleteFile(listMediaPaths(device)[0]);

  await pressButton('Show front photo');

  expect(screen.getByText('This photo cannot be opened')).toBeOnTheScreen();
});

it('says when an image is unreadable', async () => {
  const device = await openNewDocument();

  await pickFrontPhoto(device, { result: { status: 'unreadable' } });

  expect(screen.getByText(/^That image could not be read/)).toBeOnTheScreen();
});

it('attaches nothing and says so when the disk is full', async () => {
  const device = await openNewDocument();
  device.disk.remainingWriteCount = 0;

  await pickFrontPhoto(device);

  expect(screen.getByText(/Check your free storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add front photo')).toBeOnTheScreen();
});

it('says when the camera cannot start', async () => {
  const device = await openNewDocument();
  device.camera.outcome = 'unavailable';

  await openCamera();

  expect(screen.getByText(/^The camera could not start/)).toBeOnTheScreen();
});

it('says when a capture fails', async () => {
  const device = await openNewDocument();
  device.camera.outcome = 'captureFailed';
  await openCamera();

  await pressButton('Take the photo');

  expect(screen.getByText(/^The photo could not be taken/)).toBeOnTheScreen();
});

it('links to settings when the camera is denied, and saves without photos', async () => {
  const device = await openNewDocument();
  device.permissions.outcome = 'denied';

  await openCamera();
  await pressButton('Open settings');
  expect(device.permissions.settingsOpenCount).toBe(1);

  await pressButton('Save');
  expect(screen.getByRole('button', { name: /Sam Ashdown/ })).toBeOnTheScreen();
});

it('opens the picker directly on a device with no camera', async () => {
  const device = await openNewDocument({
    ...createPhone(),
    DocumentCamera: undefined,
    permissions: undefined,
  });

  await pressButton('Add front photo');
  await act(() => device.photoLibrary.closePicker());

  expect(screen.getByLabelText('Show front photo')).toBeOnTheScreen();
});
