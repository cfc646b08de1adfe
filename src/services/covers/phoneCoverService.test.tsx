// expo-file-system runs on the in-memory file system that it ships for jest-expo.
import { Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import { phoneCoverService } from './phoneCoverService';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_BASE64 = '/9j/4AAQ';

interface Size {
  width: number;
  height: number;
}

/** Like the native context, applies each step to the previous result. Its "base64" is the size. */
function prepareManipulator(photoSize: Size | 'corrupt') {
  let size = photoSize === 'corrupt' ? { width: 1, height: 1 } : photoSize;
  const context = {
    resize({ width }: Size) {
      size = { width, height: Math.round((size.height * width) / size.width) };
      return this;
    },
    crop({ width, height, originY }: Size & { originY: number }) {
      if (width > size.width || originY + height > size.height) {
        throw new Error('Invalid crop options have been passed');
      }
      size = { width, height };
      return this;
    },
    renderAsync() {
      const base64 = `${size.width}x${size.height}`;
      return photoSize === 'corrupt'
        ? Promise.reject(new Error('Could not load the image'))
        : Promise.resolve({ ...size, saveAsync: () => Promise.resolve({ base64 }) });
    },
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return context;
}

function preparePickerFailure(status: PermissionStatus) {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));
  jest
    .mocked(getMediaLibraryPermissionsAsync)
    .mockResolvedValue({ status, granted: false, canAskAgain: false, expires: 'never' });
}

beforeEach(() => phoneCoverService.clearCovers());

test('pickPhoto accepts a photo whose provider reports no type or size', async () => {
  const assets = [{ uri: 'file:///photo', width: 3024, height: 4032 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await phoneCoverService.pickPhoto()).toEqual({
    uri: 'file:///photo',
    mimeType: 'image/jpeg',
    byteCount: 0,
  });
});

test('pickPhoto reports a cancelled picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneCoverService.pickPhoto()).toBe('cancelled');
});

test('pickPhoto reports a denied permission', async () => {
  preparePickerFailure(PermissionStatus.DENIED);

  expect(await phoneCoverService.pickPhoto()).toBe('permission_denied');
});

test('pickPhoto rejects for any other failure', async () => {
  preparePickerFailure(PermissionStatus.UNDETERMINED);

  await expect(phoneCoverService.pickPhoto()).rejects.toThrow('Failed to read picked image');
});

test('a picker that has not returned does not delay saved covers', async () => {
  jest.mocked(launchImageLibraryAsync).mockReturnValue(new Promise(() => undefined));
  void phoneCoverService.pickPhoto();

  await phoneCoverService.saveCover('book', JPEG_BASE64);

  expect(await phoneCoverService.readCover('book')).toBe(JPEG_BASE64);
});

test.each([
  [3024, 4032, '600x800'],
  [1000, 9000, '600x1000'],
])('encodeCover turns %d by %d pixels into %s', async (width, height, expectedSize) => {
  prepareManipulator({ width, height });

  expect(await phoneCoverService.encodeCover('file:///photo')).toBe(expectedSize);
});

test('encodeCover rejects a corrupt photo, and releases its native memory', async () => {
  const context = prepareManipulator('corrupt');

  await expect(phoneCoverService.encodeCover('file:///photo')).rejects.toThrow('Could not load');

  expect(context.release).toHaveBeenCalledTimes(1);
});

test('a cover is saved in the document directory, which the system does not purge', async () => {
  await phoneCoverService.saveCover('book', JPEG_BASE64);

  expect(await phoneCoverService.findCoverUri('book')).toBe(`${Paths.document.uri}covers/book.jpg`);
});

test('a deleted cover is absent, and can be deleted again', async () => {
  await phoneCoverService.saveCover('book', JPEG_BASE64);

  await phoneCoverService.deleteCover('book');
  await phoneCoverService.deleteCover('book');

  expect(await phoneCoverService.readCover('book')).toBeNull();
  expect(await phoneCoverService.findCoverUri('book')).toBeNull();
});

test('clearCovers removes every cover', async () => {
  await phoneCoverService.saveCover('book', JPEG_BASE64);

  await phoneCoverService.clearCovers();

  expect(await phoneCoverService.readCover('book')).toBeNull();
});
