import { setTimeout as sleep } from 'node:timers/promises';

import { sendGraphError } from './graphResponses.js';
import { sendRequestSchema } from './sendRequestSchema.js';
import { createStatusValue, createWhatsappMessageId, createWhatsappWebhook } from './whatsappPayloads.js';

const STATUS_INTERVAL_MS = 400;

/** Handles `POST /{phone_number_id}/messages`. `takeFault(accountId)` returns the next injected fault, or `{}`. */
export function createWhatsappMessagesHandler({ deliverWebhook, takeFault, recordAcceptedMessage, defaultStatuses }) {
  async function reportStatuses({ accountId, externalId, correlationId }, fault) {
    const { statuses = defaultStatuses, statusErrorCode } = fault;
    for (const status of statuses) {
      if (!fault.shouldReportBeforeResponse) {
        await sleep(STATUS_INTERVAL_MS);
      }
      const errorCode = status === 'failed' ? statusErrorCode : undefined;
      const value = createStatusValue({ id: externalId, status, correlationId, errorCode });
      await deliverWebhook(createWhatsappWebhook({ externalAccountId: accountId }, [value]));
    }
  }

  return async function handleSendRequest(request, response) {
    const validation = sendRequestSchema.safeParse(request.body);
    if (!validation.success) {
      sendGraphError(response, {
        code: 100,
        message: `Invalid parameter ${validation.error.issues[0].path.join('.')}`,
      });
      return;
    }
    const { accountId } = request.params;
    const fault = takeFault(accountId);
    if (fault.errorCode !== undefined) {
      sendGraphError(response, { code: fault.errorCode, httpStatus: fault.httpStatus });
      return;
    }

    const { to, recipient, biz_opaque_callback_data: correlationId } = request.body;
    const acceptedMessage = { accountId, externalId: createWhatsappMessageId(), correlationId, body: request.body };
    recordAcceptedMessage(acceptedMessage);

    const statusDelivery = reportStatuses(acceptedMessage, fault).catch((error) => {
      console.warn(`The fake Meta server could not deliver a status: ${error.message}`);
    });
    if (fault.shouldReportBeforeResponse) {
      await statusDelivery;
    }
    if (fault.shouldDropResponse) {
      request.socket.destroy();
      return;
    }
    response.json({
      messaging_product: 'whatsapp',
      contacts: [to ? { input: to, wa_id: to.replace('+', '') } : { input: recipient, user_id: recipient }],
      messages: [{ id: acceptedMessage.externalId }],
    });
  };
}
