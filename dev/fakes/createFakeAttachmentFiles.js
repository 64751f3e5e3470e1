/** Keeps files in memory and transfers them with `fetch`. `readBytes(uri)` reads what `createUri(bytes, mime)` names. */
export function createFakeAttachmentFiles({ readBytes, createUri }) {
  const importedUrisById = new Map();
  const downloadedUrisById = new Map();
  const sharedUris = [];

  return {
    getFileSize: async (uri) => (await readBytes(uri)).byteLength,

    readFileBytes: async (uri) => new Uint8Array(await readBytes(uri)),

    async importFile({ id, mime }, sourceUri) {
      importedUrisById.set(id, createUri(await readBytes(sourceUri), mime));
    },

    findFileUri: ({ id }) => importedUrisById.get(id) ?? downloadedUrisById.get(id) ?? null,

    async uploadFile({ id }, { url, headers, signal, onProgress }) {
      const body = await readBytes(importedUrisById.get(id));
      onProgress(0);
      const response = await fetch(url, { method: 'PUT', headers, signal, body });
      return { status: response.status, body: await response.text() };
    },

    async downloadFile({ id, mime }, { url, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(`The download of attachment ${id} has status ${response.status}`);
      }
      downloadedUrisById.set(id, createUri(new Uint8Array(await response.arrayBuffer()), mime));
      return downloadedUrisById.get(id);
    },

    writeBase64File: async ({ mime }, base64) => `data:${mime};base64,${base64}`,

    writeTextFile: async ({ mime }, text) => createUri(new TextEncoder().encode(text), mime),

    async shareFile(uri) {
      sharedUris.push(uri);
    },

    async removeImportedFiles({ exceptIds }) {
      [...importedUrisById.keys()].filter((id) => !exceptIds.includes(id)).forEach((id) => importedUrisById.delete(id));
    },

    removeDownloadedFiles: async () => downloadedUrisById.clear(),

    controls: {
      createUri,
      listSharedFiles: () => Promise.all(sharedUris.map(readBytes)),
      countFiles: () => importedUrisById.size + downloadedUrisById.size,
    },
  };
}
