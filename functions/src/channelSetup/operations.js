export { connectGrantedAccount } from './connectGrantedAccount.js';
export { connectLiveChat, reconnectLiveChat } from './connectLiveChat.js';
export { connectMailAccount } from './connectMailAccount.js';
export { disconnectChannel } from './disconnectChannel.js';
export { listGrantedAccounts } from './listGrantedAccounts.js';
export { saveChannelQrCode } from './saveChannelQrCode.js';
export { startChannelOAuth } from './startChannelOAuth.js';
export { updateChannelSettings } from './updateChannelSettings.js';
