import ConversationScreen from './screens/ConversationScreen';
import StartConversationScreen from './screens/StartConversationScreen';
import TemplatePickerScreen from './screens/TemplatePickerScreen';
import TemplateValuesScreen from './screens/TemplateValuesScreen';

export const CONVERSATION_SCREENS = {
  Conversation: ConversationScreen,
  StartConversation: StartConversationScreen,
  TemplatePicker: TemplatePickerScreen,
  TemplateValues: TemplateValuesScreen,
};
