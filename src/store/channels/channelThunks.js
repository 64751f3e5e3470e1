import { RequestError } from '../../services/RequestError';
import { runOperation } from '../operations/runOperation';

/** Runs Meta's dialog in a browser, and returns the id of the grant that the server now holds. */
export function requestChannelGrant(type) {
  return async (dispatch, getState, { oauthBrowser }) => {
    const request = await dispatch(runOperation('startChannelOAuth', { type, returnUrl: oauthBrowser.getReturnUrl() }));
    const result = await oauthBrowser.requestConsent(request);
    if (!result?.grantId) {
      throw new RequestError(result?.error ?? 'oauth-cancelled');
    }
    return result.grantId;
  };
}

export function updateChannelSettings(channelId, settings) {
  return runOperation('updateChannelSettings', { channelId, settings });
}

export function shareQrImage(pngBase64) {
  return async (dispatch, getState, { attachmentFiles, generateId }) => {
    const image = { id: generateId(), name: 'whatsapp-qr.png', mime: 'image/png' };
    await attachmentFiles.shareFile(await attachmentFiles.writeBase64File(image, pngBase64), image);
  };
}
