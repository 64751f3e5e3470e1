import { File, Paths } from 'expo-file-system';

import { createAttachmentFiles } from './createAttachmentFiles';

// The library's classes run over the in-memory file system that it ships for Jest.
jest.unmock('expo-file-system');

const attachmentFiles = createAttachmentFiles();

async function importPickedFile(id) {
  const pickedFile = new File(Paths.cache, `${id}.pdf`);
  pickedFile.create();
  const attachment = { id, name: 'Price list.pdf', mime: 'application/pdf' };
  await attachmentFiles.importFile(attachment, pickedFile.uri);
  pickedFile.delete();
  return attachment;
}

test("an imported file is in the document directory after the picker's copy is gone", async () => {
  const attachment = await importPickedFile('first');

  expect(attachmentFiles.findFileUri(attachment)).toBe(`${Paths.document.uri}queued-attachments/first/Price_list.pdf`);
});

test('removing imported files keeps those that are still queued', async () => {
  const attachments = [await importPickedFile('queued'), await importPickedFile('sent')];

  await attachmentFiles.removeImportedFiles({ exceptIds: ['queued'] });

  expect(attachments.map(attachmentFiles.findFileUri)).toEqual([expect.any(String), null]);
});

test('an interrupted download leaves no file to be found', async () => {
  const attachment = { id: 'photo', name: null, mime: 'image/jpeg' };
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, target) => {
    target.create();
    throw new Error('Connection reset');
  });

  await expect(attachmentFiles.downloadFile(attachment, { url: 'https://files.example/photo' })).rejects.toThrow(
    'reset',
  );

  expect(attachmentFiles.findFileUri(attachment)).toBeNull();
});
