import { createChannelScreen } from './createChannelScreen';
import AiRepliesScreen from './screens/AiRepliesScreen';
import AutomaticMessagesScreen from './screens/AutomaticMessagesScreen';
import ChannelDetailsScreen from './screens/ChannelDetailsScreen';
import ChannelScreen from './screens/ChannelScreen';
import ChannelsScreen from './screens/ChannelsScreen';
import ChooseAccountScreen from './screens/ChooseAccountScreen';
import CommentFilterScreen from './screens/CommentFilterScreen';
import ConnectChannelScreen from './screens/ConnectChannelScreen';
import ConnectLiveChatScreen from './screens/ConnectLiveChatScreen';
import MailAccountScreen from './screens/MailAccountScreen';
import ChannelQrCodeScreen from './screens/ChannelQrCodeScreen';
import ChannelWidgetScreen from './screens/ChannelWidgetScreen';
import WorkingHoursScreen from './screens/WorkingHoursScreen';

export const CHANNEL_SCREENS = {
  Channels: ChannelsScreen,
  ConnectChannel: ConnectChannelScreen,
  ChooseAccount: ChooseAccountScreen,
  ConnectLiveChat: ConnectLiveChatScreen,
  MailAccount: MailAccountScreen,
  Channel: createChannelScreen(ChannelScreen),
  ChannelDetails: createChannelScreen(ChannelDetailsScreen),
  WorkingHours: createChannelScreen(WorkingHoursScreen),
  AutomaticMessages: createChannelScreen(AutomaticMessagesScreen),
  AiReplies: createChannelScreen(AiRepliesScreen),
  CommentFilter: createChannelScreen(CommentFilterScreen),
  ChannelQrCode: createChannelScreen(ChannelQrCodeScreen),
  ChannelWidget: createChannelScreen(ChannelWidgetScreen),
};
