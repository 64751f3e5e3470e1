import { BYTES_PER_MEGABYTE } from '@dostika/domain/attachments';
import { screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';

import { SAMPLE_MEDIA } from '../../dev/seed/media/sampleMedia';
import { EXPO_AUDIO_MOCK } from '../support/app/expoAudioMock';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { fillField, pressControl, sendReply, signOut } from '../support/app/userActions';

const PHOTO = { name: 'towel.jpg', mime: 'image/jpeg', bytes: Buffer.from('photo') };
const INVOICE = { name: 'Fatura ş 1.pdf', mime: 'application/pdf', bytes: Buffer.from('%PDF') };

async function attachFiles({ adapters }, files) {
  const { createUri } = adapters.attachmentFiles.controls;
  adapters.mediaPicker.controls.selectFiles(
    files.map(({ bytes, ...file }) => ({ ...file, uri: createUri(bytes, file.mime) })),
  );
  await pressControl('Attach');
  await pressControl('Document');
  await screen.findByRole('button', { name: `Remove ${files[0].name}` });
}

async function closeAsSupervisor({ supervisor, conversation, runOperationAs }) {
  await runOperationAs(supervisor, 'closeConversation', { conversationId: conversation.id });
  await screen.findByRole('button', { name: 'Reopen' });
}

test('files that were queued offline are sent in order after a restart, the first with the caption', async () => {
  const { agent, phone, listDeliveredMessages } = await openOwnConversation();
  await phone.setOnline(false);
  await attachFiles(phone, [PHOTO, INVOICE]);
  await fillField('Message', 'Here you are');
  await pressControl('Send');
  await waitFor(async () => expect(await phone.readOutboxEntries(agent)).toHaveLength(2));

  await phone.restartApp();
  await screen.findAllByRole('tab');
  await phone.setOnline(true);

  await waitFor(async () =>
    expect(await listDeliveredMessages()).toMatchObject([
      { image: { caption: 'Here you are' } },
      { document: { filename: INVOICE.name } },
    ]),
  );
});

test('Retry uploads a file again that the server has deleted', async () => {
  const { phone, channel, workspaceRef, listDeliveredMessages } = await openOwnConversation();
  const channelRef = workspaceRef.collection('channels').doc(channel.id);
  await phone.setOnline(false);
  await attachFiles(phone, [INVOICE]);
  await pressControl('Send');
  await channelRef.update({ status: 'disconnected' });
  await phone.setOnline(true);
  await screen.findByRole('button', { name: 'Retry' });
  const [uploadRef] = await workspaceRef.collection('attachments').listDocuments();
  await Promise.all([uploadRef.delete(), channelRef.update({ status: 'connected' })]);

  await pressControl('Retry');

  await waitFor(async () =>
    expect(await listDeliveredMessages()).toMatchObject([{ document: { filename: INVOICE.name } }]),
  );
});

test('a cancelled upload is not sent', async () => {
  const { phone, listDeliveredTexts } = await openOwnConversation();
  await phone.setOnline(false);
  await attachFiles(phone, [PHOTO]);
  await pressControl('Send');

  await pressControl('Cancel upload');
  await phone.setOnline(true);
  await sendReply('Never mind');

  await waitFor(async () => expect(await listDeliveredTexts()).toEqual(['Never mind']));
});

test('cancelling an upload asks before it discards the caption', async () => {
  const { phone } = await openOwnConversation();
  await phone.setOnline(false);
  await attachFiles(phone, [PHOTO]);
  await fillField('Message', 'Here you are');
  await pressControl('Send');

  await pressControl('Cancel upload');

  expect(await screen.findByText('Discard without sending?')).toBeOnTheScreen();
});

test('a file over the channel limit names the limit and cannot be sent', async () => {
  const { phone } = await openOwnConversation();

  await attachFiles(phone, [{ ...PHOTO, bytes: Buffer.alloc(5 * BYTES_PER_MEGABYTE + 1) }]);

  expect(screen.getByRole('alert')).toHaveTextContent('towel.jpg is too large. The limit is 5 MB.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a denied camera links to the system settings', async () => {
  const { phone } = await openOwnConversation();
  phone.adapters.mediaPicker.controls.denyCamera();

  await pressControl('Attach');
  await pressControl('Camera');
  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a customer's document is downloaded and shared", async () => {
  const { phone, conversation, sendCustomerMessage } = await openOwnConversation();
  const document = { id: 'sample-document', mime_type: 'application/pdf', filename: 'Order.pdf' };
  await sendCustomerMessage({ ...conversation.customer, content: { type: 'document', document } });

  await pressControl('Share');

  const { listSharedFiles } = phone.adapters.attachmentFiles.controls;
  await waitFor(async () => expect(await listSharedFiles()).toEqual([SAMPLE_MEDIA['sample-document']().bytes]));
});

test('a voice note is recorded, reviewed and sent', async () => {
  const { listDeliveredMessages } = await openOwnConversation();

  await pressControl('Record a voice message');
  await pressControl('Stop recording');
  await pressControl('Play');
  await pressControl('Pause');
  await pressControl('Send');

  await waitFor(async () => expect(await listDeliveredMessages()).toMatchObject([{ type: 'audio' }]));
});

test('a recording that the system halts is kept for review', async () => {
  await openOwnConversation();
  await pressControl('Record a voice message');

  EXPO_AUDIO_MOCK.useAudioRecorder().getStatus.mockReturnValueOnce({ isRecording: false, durationMillis: 0 });

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('leaving the app finishes a recording at once', async () => {
  const { phone } = await openOwnConversation();
  const { stop } = EXPO_AUDIO_MOCK.useAudioRecorder();
  await pressControl('Record a voice message');
  await screen.findByRole('timer');
  stop.mockClear();

  await phone.setAppState('background');

  expect(stop).toHaveBeenCalledTimes(1);
});

describe('when a supervisor closes the conversation', () => {
  test('a picked file is still in the draft after Reopen', async () => {
    const fixture = await openOwnConversation();
    await attachFiles(fixture.phone, [INVOICE]);
    await closeAsSupervisor(fixture);

    await pressControl('Reopen');

    expect(await screen.findByRole('button', { name: `Remove ${INVOICE.name}` })).toBeOnTheScreen();
  });

  test('a running recording stops and is kept for review', async () => {
    const fixture = await openOwnConversation();
    const { stop } = EXPO_AUDIO_MOCK.useAudioRecorder();
    await pressControl('Record a voice message');
    await screen.findByRole('timer');
    stop.mockClear();
    await closeAsSupervisor(fixture);
    await waitFor(() => expect(stop).toHaveBeenCalled());

    await pressControl('Reopen');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('leaving asks before it discards a picked file', async () => {
    const fixture = await openOwnConversation();
    await attachFiles(fixture.phone, [INVOICE]);
    await closeAsSupervisor(fixture);

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('audio that the system cannot decode says so and offers the share sheet', async () => {
  const { phone } = await openOwnConversation();
  await attachFiles(phone, [{ name: 'note.ogg', mime: 'audio/ogg', bytes: Buffer.from('OggS') }]);

  await pressControl('Send');

  expect(await screen.findByText(/can’t play this audio/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('a denied microphone is explained', async () => {
  await openOwnConversation();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await pressControl('Record a voice message');

  expect(await screen.findByText('Microphone access is off')).toBeOnTheScreen();
});

test("signing out erases the phone's copies of files", async () => {
  const { phone } = await openOwnConversation();
  await attachFiles(phone, [INVOICE]);
  await pressControl('Send');
  await screen.findByRole('img', { name: 'Read' });
  await pressControl('Back');

  await signOut();

  await waitFor(() => expect(phone.adapters.attachmentFiles.controls.countFiles()).toBe(0));
});
