import { MAX_NAME_LENGTH } from '@dostika/domain/contacts';
import { truncateText } from '@dostika/domain/truncateText';

import { getChannelAccessToken } from '../getChannelAccessToken.js';

// Messenger expects the answer to its webhook within 5 seconds.
const TIMEOUT_MS = 2000;
const ID_SUFFIX_LENGTH = 4;
const PLATFORMS_BY_CHANNEL_TYPE = {
  facebook: { brandName: 'Facebook', fields: 'first_name,last_name' },
  instagram: { brandName: 'Instagram', fields: 'name,username' },
};

export function getFallbackName({ channelType, customer }) {
  return `${PLATFORMS_BY_CHANNEL_TYPE[channelType].brandName} ${customer.address.slice(-ID_SUFFIX_LENGTH)}`;
}

/** Returns null when Meta withholds the profile or does not answer in time. */
export async function fetchProfileName(context, { channelType, customer }) {
  try {
    const profile = await context.gateways.graphApi.sendRequest({
      method: 'GET',
      pathSegments: [customer.address],
      query: { fields: PLATFORMS_BY_CHANNEL_TYPE[channelType].fields },
      accessToken: await getChannelAccessToken(context, context.channelId),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const name = profile.name || profile.username || [profile.first_name, profile.last_name].join(' ');
    return truncateText(name.trim(), MAX_NAME_LENGTH) || null;
  } catch (error) {
    context.logger.info(`A profile lookup of channel ${context.channelId} failed with reason ${error.reason}`);
    return null;
  }
}
