const PHOTO_ID = 'wamid.seed-photo';
const QUESTION_ID = 'wamid.seed-question';
const DELETED_ID = 'wamid.seed-deleted';

function createMediaContent(type, fields) {
  return { type, [type]: { id: `sample-${type}`, mime_type: 'image/png', ...fields } };
}

/** Conversations with files, notes and changed messages, in the format of whatsappConversations.js. */
export const MEDIA_CONVERSATIONS = [
  {
    customer: { name: 'Nora Lindqvist', waId: '46701234567' },
    steps: [
      {
        minutesAgo: 64,
        id: PHOTO_ID,
        content: createMediaContent('image', { caption: 'Do you still have this one?' }),
      },
      { minutesAgo: 63, content: createMediaContent('audio', { mime_type: 'audio/wav', voice: true }) },
      { minutesAgo: 62, memberId: 'deniz', operationName: 'takeOverConversation' },
      {
        minutesAgo: 61,
        memberId: 'kerem',
        operationName: 'addConversationNote',
        input: { messageId: 'stock-note', body: '@Deniz Kaya twelve left in Izmir.', mentionedUserIds: ['deniz'] },
      },
      {
        minutesAgo: 60,
        memberId: 'deniz',
        reply: 'Yes, we do. Shall I reserve one?',
        quotedExternalId: PHOTO_ID,
        reaction: '👍',
      },
    ],
  },
  {
    customer: { name: 'Tomás Ferreira', waId: '351912345678' },
    steps: [
      {
        minutesAgo: 84,
        content: createMediaContent('document', { mime_type: 'application/pdf', filename: 'Purchase order 771.pdf' }),
      },
      { minutesAgo: 83, content: createMediaContent('video', { id: 'expired-media', mime_type: 'video/mp4' }) },
      { minutesAgo: 82, id: DELETED_ID, body: 'Sorry, wrong chat' },
      { minutesAgo: 82, content: { type: 'revoke', revoke: { original_message_id: DELETED_ID } } },
      { minutesAgo: 81, id: QUESTION_ID, body: 'We need 30 pieces.' },
      {
        minutesAgo: 80,
        content: {
          type: 'edit',
          edit: { original_message_id: QUESTION_ID, message: { type: 'text', text: { body: 'We need 40 pieces.' } } },
        },
      },
      { minutesAgo: 79, content: createMediaContent('sticker') },
      { minutesAgo: 78, memberId: 'deniz', operationName: 'takeOverConversation' },
      {
        minutesAgo: 76,
        memberId: 'deniz',
        reply: 'Here are our trade prices.',
        file: { mediaId: 'sample-document', name: 'Price list.pdf' },
      },
    ],
  },
];
