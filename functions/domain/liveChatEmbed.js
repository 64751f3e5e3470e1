/** Returns the line that a site pastes into its pages. `externalAccountId` is the live chat channel's. */
export function createLiveChatEmbedCode(functionsUrl, externalAccountId) {
  const widgetUrl = `${functionsUrl}/serveLiveChat/${encodeURIComponent(externalAccountId)}/widget.js`;
  return `<script type="module" src="${widgetUrl}"></script>`;
}
