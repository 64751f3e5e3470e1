import { getChannelRef, getConversationRef } from '../../functions/src/database/references.js';
import { CHANNEL_CONVERSATIONS } from './channelConversations.js';
import { runOperationInProcess } from './inProcessCalls.js';
import { receiveComment } from './receiveCustomerMessage.js';
import { seedConversation } from './seedConversation.js';

const DEMO_COMMENTS = [
  {
    channelType: 'instagram',
    minutesAgo: 6,
    name: 'lea.maison',
    body: 'So beautiful 😍 Does it come in a smaller size?',
  },
  {
    channelType: 'facebook',
    minutesAgo: 25,
    name: 'Ayşe Yıldız',
    body: 'İzmir mağazanızda var mı? Hafta sonu uğrayacağım.',
  },
  { channelType: 'instagram', minutesAgo: 70, name: 'noor.home', body: 'هل يتوفر الشحن إلى دبي؟' },
  {
    channelType: 'facebook',
    minutesAgo: 40,
    name: 'Peter Lang',
    body: 'Two weeks and I am still waiting for my refund.',
  },
  { channelType: 'instagram', minutesAgo: 90, name: 'best.deals.4u', body: 'FREE FOLLOWERS on my page!!!' },
];

function createDemoSettings(consoleUrl) {
  return {
    facebook: { commentFilter: { keywords: ['refund', 'iade', 'broken'], action: 'flag' } },
    instagram: { commentFilter: { keywords: ['free followers', 'crypto'], action: 'hide' } },
    email: { signature: 'Kumsal Store\nhttps://kumsal.example' },
    livechat: {
      allowedOrigins: [consoleUrl, `http://localhost:${new URL(consoleUrl).port}`],
      greeting: 'Welcome to Kumsal Store! One of us will be with you in a moment.',
    },
  };
}

/** Seeds the settings, conversations and comments of every channel but WhatsApp. */
export async function seedChannels({ services, fakeMeta, consoleUrl, workspaceRef, channels, membersById }) {
  const findChannel = (channelType) => channels.find(({ type }) => type === channelType);

  for (const [channelType, settings] of Object.entries(createDemoSettings(consoleUrl))) {
    await getChannelRef(workspaceRef, findChannel(channelType).id).update(settings);
  }
  for (const { channelType, phone, ...conversation } of CHANNEL_CONVERSATIONS) {
    const channel = findChannel(channelType);
    if (['facebook', 'instagram'].includes(channelType)) {
      fakeMeta.addMessengerCustomer(channel, conversation.customer);
    }
    const conversationId = await seedConversation(
      { services, fakeMeta, workspaceRef, channel, membersById },
      conversation,
    );
    if (phone) {
      const contactId = (await getConversationRef(workspaceRef, conversationId).get()).get('contactId');
      await runOperationInProcess(services, membersById.deniz, 'updateContact', {
        contactId,
        changes: { phones: [{ number: phone }] },
      });
    }
  }
  for (const { channelType, minutesAgo, ...comment } of DEMO_COMMENTS) {
    await receiveComment({ ...services, workspaceRef }, findChannel(channelType), {
      ...comment,
      at: Date.now() - minutesAgo * 60000,
    });
  }
}
