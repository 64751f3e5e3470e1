import ConversationScreen from './screens/ConversationScreen';
import EmailReplyScreen from './screens/EmailReplyScreen';
import EmailScreen from './screens/EmailScreen';
import NewEmailScreen from './screens/NewEmailScreen';
import StartConversationScreen from './screens/StartConversationScreen';
import TemplatePickerScreen from './screens/TemplatePickerScreen';
import TemplateValuesScreen from './screens/TemplateValuesScreen';

export const CONVERSATION_SCREENS = {
  Conversation: ConversationScreen,
  Email: EmailScreen,
  EmailReply: EmailReplyScreen,
  NewEmail: NewEmailScreen,
  StartConversation: StartConversationScreen,
  TemplatePicker: TemplatePickerScreen,
  TemplateValues: TemplateValuesScreen,
};
