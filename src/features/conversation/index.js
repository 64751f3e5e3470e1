import ConversationScreen from './screens/ConversationScreen';

export const CONVERSATION_SCREENS = { Conversation: ConversationScreen };
