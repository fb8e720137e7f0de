import fs from 'node:fs';

import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { Directory, File, Paths, resetPaths } from '../../../test/fakes/expoFileSystem';
import { PhoneDocumentCamera } from '../PhoneDocumentCamera';
import { createPhonePhotoLibrary } from '../photos';

const mockTakePicture = jest.fn();

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({
  CameraView({ ref }) {
    jest
      .requireActual('react')
      .useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));

const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8, 1);

/** Writes a plaintext image where the library of that name does. */
function writeCachedImage(directoryName: string, bytes = Uint8Array.of(0xff, 0xd8, 0)) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'image.jpg');
  file.write(bytes);
  return { uri: file.uri };
}

function listCachedEntries() {
  return fs.readdirSync(Paths.cache.path, { recursive: true });
}

function mockLibraries() {
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    saveAsync: jest.fn(async () => writeCachedImage('ImageManipulator', ENCODED_BYTES)),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockImplementation(async () => ({
    assets: [writeCachedImage('ImagePicker')],
  }));
  mockTakePicture.mockImplementation(async ({ pictureRef }) =>
    pictureRef ? image : writeCachedImage('Camera'),
  );
  return { image, context };
}

function capturePhoto() {
  const ref = createRef();
  render(<PhoneDocumentCamera ref={ref} aspectRatio={4 / 3} />);
  return ref.current.capturePhoto();
}

const pickPhoto = () => createPhonePhotoLibrary().pickPhoto();

beforeEach(resetPaths);

describe.each([
  ['the library', pickPhoto],
  ['the camera', capturePhoto],
])('a photo from %s', (_, getPhoto) => {
  it('is resized and re-encoded', async () => {
    const { context } = mockLibraries();

    expect(await getPhoto()).toEqual({ status: 'encoded', jpegBytes: ENCODED_BYTES });
    expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  });

  it('leaves no file in the cache', async () => {
    mockLibraries();

    await getPhoto();

    expect(listCachedEntries()).toEqual([]);
  });

  it('leaves no file in the cache when encoding fails halfway', async () => {
    mockLibraries().image.saveAsync.mockImplementation(async () => {
      writeCachedImage('ImageManipulator');
      throw new Error('No space left on device');
    });

    await getPhoto();

    expect(listCachedEntries()).toEqual([]);
  });

  it('is reported as unreadable when it does not decode', async () => {
    mockLibraries().context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    expect(await getPhoto()).toEqual({ status: 'unreadable' });
  });
});

it('crops a capture to the area that the view shows', async () => {
  const { context } = mockLibraries();

  await capturePhoto();

  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 875,
    width: 3000,
    height: 2250,
  });
});

it('reports a dismissed picker as cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toEqual({ status: 'cancelled' });
});

it('deletes at launch the images that a killed process left', () => {
  writeCachedImage('ImagePicker');
  writeCachedImage('ImageManipulator');

  createPhonePhotoLibrary();

  expect(listCachedEntries()).toEqual([]);
});
