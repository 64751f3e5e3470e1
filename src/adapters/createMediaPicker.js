import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';

const MAX_PHOTO_EDGE = 2048;
const JPEG_QUALITY = 0.8;
const PHOTO_MIME_PATTERN = /^image\/(jpeg|png|webp|hei[cf])$/;

// Encoding again converts HEIC and drops the photo's metadata, which can include its location.
async function convertPhoto({ uri, name }) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
    const size = image.width > image.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  const baseName = (name ?? 'photo').replace(/\.\w+$/, '');
  return { uri: jpeg.uri, name: `${baseName}.jpg`, mime: 'image/jpeg', width: jpeg.width, height: jpeg.height };
}

// One photo is decoded at a time, because each takes tens of megabytes.
async function convertAssets({ assets }) {
  const files = [];
  for (const { uri, fileName, name = fileName, mimeType: mime, type, duration } of assets ?? []) {
    const isPhoto = type === 'image' || PHOTO_MIME_PATTERN.test(mime);
    const file = {
      uri,
      name: name ?? uri.split('/').at(-1),
      mime,
      ...(duration && { durationMs: Math.round(duration) }),
    };
    files.push(isPhoto ? await convertPhoto({ uri, name }) : file);
  }
  return files;
}

/** Each picker returns a list of `{ uri, name, mime }` with any known measurements; it is empty after a cancellation. */
export function createMediaPicker() {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

    takePhoto: async () => convertAssets(await launchCameraAsync({ mediaTypes: ['images'] })),

    async pickFromGallery({ selectionLimit }) {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        // Converts the QuickTime and HEVC videos of iOS to MP4 with H.264.
        videoExportPreset: VideoExportPreset.H264_960x540,
      });
      return convertAssets(result);
    },

    pickSingleDocument: async () => convertAssets(await getDocumentAsync()),

    pickDocuments: async () => convertAssets(await getDocumentAsync({ multiple: true })),
  };
}
