import { facebookConnector, instagramConnector } from './pageConnectors.js';
import { whatsappConnector } from './whatsappConnector.js';

/**
 * How each Meta channel is connected. A connector has:
 * - `getDialogParameters(settings)`, which names the permissions to ask for;
 * - `listAccounts(services, userToken)`, which returns `{ channelFields, accessToken, tokenExpiresAt?, needsPin? }` for
 *   each number, Page or profile that was granted;
 * - `subscribeAccount(services, account, pin)`, which starts the webhooks;
 * - `subscriptionField`, the channel field with the id that the subscription belongs to. Channels can share one.
 */
export const META_CONNECTORS = {
  whatsapp: whatsappConnector,
  facebook: facebookConnector,
  instagram: instagramConnector,
};
