import { getSafeFileName } from '@dostika/domain/attachments';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The system may empty the cache directory at any time, so a queued file is kept in the document directory.
function getQueueDirectory() {
  return new Directory(Paths.document, 'queued-attachments');
}

function getCacheDirectory() {
  return new Directory(Paths.cache, 'attachments');
}

function getFile(directory, attachment) {
  return new File(directory, attachment.id, getSafeFileName(attachment));
}

function prepareFile(directory, attachment) {
  new Directory(directory, attachment.id).create({ intermediates: true, idempotent: true });
  return getFile(directory, attachment);
}

async function writeCacheFile(attachment, content, encoding) {
  const file = prepareFile(getCacheDirectory(), attachment);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

/** The phone's copies of attachments. Paths are derived on each use, because iOS moves the app at every update. */
export function createAttachmentFiles() {
  return {
    getFileSize: async (uri) => new File(uri).size,

    readFileBytes: (uri) => new File(uri).bytes(),

    async importFile(attachment, sourceUri) {
      await new File(sourceUri).copy(prepareFile(getQueueDirectory(), attachment), { overwrite: true });
    },

    findFileUri(attachment) {
      const files = [getQueueDirectory(), getCacheDirectory()].map((directory) => getFile(directory, attachment));
      return files.find(({ exists }) => exists)?.uri ?? null;
    },

    /** Sends an imported file and returns `{ status, body }`. `onProgress` receives a fraction from 0 to 1. */
    uploadFile(attachment, { url, headers, signal, onProgress }) {
      return getFile(getQueueDirectory(), attachment).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent / attachment.size),
      });
    },

    async downloadFile(attachment, { url, headers }) {
      const file = prepareFile(getCacheDirectory(), attachment);
      // Android writes into the target as it downloads, so an interrupted download would look complete.
      const partialFile = new File(getCacheDirectory(), attachment.id, '.partial');
      await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },

    /** Stores a file that the app drew, and returns its URI. */
    writeBase64File: (attachment, base64) => writeCacheFile(attachment, base64, 'base64'),

    writeTextFile: (attachment, text) => writeCacheFile(attachment, text, 'utf8'),

    shareFile: (uri, { mime }) => shareAsync(uri, { mimeType: mime }),

    async removeImportedFiles({ exceptIds }) {
      const directory = getQueueDirectory();
      const entries = directory.exists ? directory.list() : [];
      entries.filter(({ name }) => !exceptIds.includes(name)).forEach((entry) => entry.delete());
    },

    async removeDownloadedFiles() {
      const directory = getCacheDirectory();
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
