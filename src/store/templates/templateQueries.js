// A verified WhatsApp Business account holds at most 6,000 templates.
const TEMPLATE_LIMIT = 6000;

/** Loads all of a channel's templates, so that they can be searched on the phone. */
export function createChannelTemplatesQuery(channelId) {
  return { collectionPath: 'templates', filters: [['channelId', '==', channelId]], orderBy: [], limit: TEMPLATE_LIMIT };
}
