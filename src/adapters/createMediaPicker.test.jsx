import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createMediaPicker } from './createMediaPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), VideoExportPreset: {} }));

function pickAssets(assets) {
  launchImageLibraryAsync.mockResolvedValue({ assets });
  return createMediaPicker().pickFromGallery({ selectionLimit: 10 });
}

async function pickHeicPhoto(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}`, ...size });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const [file] = await pickAssets([
    { type: 'image', uri: 'file:///a', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' },
  ]);
  return { file, resize: context.resize };
}

test('a HEIC photo becomes a JPEG', async () => {
  const { file } = await pickHeicPhoto({ width: 800, height: 600 });

  expect(file).toMatchObject({ uri: 'file:///converted.jpeg', name: 'IMG_1.jpg', mime: 'image/jpeg' });
});

test('the longer edge of a large photo is reduced to 2048 pixels', async () => {
  const { resize } = await pickHeicPhoto({ width: 3024, height: 4032 });

  expect(resize).toHaveBeenCalledWith({ height: 2048 });
});

test('a small photo is not enlarged', async () => {
  const { resize } = await pickHeicPhoto({ width: 800, height: 600 });

  expect(resize).not.toHaveBeenCalled();
});

test('a cancelled picker returns no files', async () => {
  expect(await pickAssets(null)).toEqual([]);
});
