import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useEmailChannels } from '../../../hooks/useEmailChannels';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { startEmailConversation } from '../../../store/messages/emailThunks';
import { sendEmail } from '../../../store/messages/messageThunks';
import EmailEditor from '../components/email/EmailEditor';

export default function NewEmailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { generateId } = usePlatformAdapters();
  const { contactId, address = '' } = route.params ?? {};
  const [requestId] = useState(() => generateId());
  const [chosenChannelId, chooseChannel] = useState(null);
  const channels = useEmailChannels();
  const { id: channelId, signature } = channels.find(({ id }) => id === chosenChannelId) ?? channels[0] ?? {};

  async function startThread(content) {
    const { to, subject } = content.email;
    const { conversationId } = await dispatch(
      startEmailConversation({ requestId, channelId, to, subject, contactId: to === address ? contactId : null }),
    );
    await dispatch(sendEmail(conversationId, content));
    if (navigation.isFocused()) {
      navigation.replace('Conversation', { conversationId });
    }
  }

  return (
    <EmailEditor
      title={t('email.new')}
      signature={signature}
      senderChoice={{ channels, channelId, onChange: chooseChannel }}
      draftId={`newEmails/${address}`}
      defaultHeaders={{ to: address, cc: '', subject: '' }}
      onSend={startThread}
    />
  );
}
