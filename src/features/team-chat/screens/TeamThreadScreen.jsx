import { useState } from 'react';

import AttachmentProvider from '../../../components/attachments/AttachmentProvider';
import KeyboardAvoidingArea from '../../../components/KeyboardAvoidingArea';
import Screen from '../../../components/Screen';
import Wallpaper from '../../../components/thread/Wallpaper';
import { useAttachmentActions } from '../../../hooks/useAttachmentActions';
import TeamComposer from '../components/TeamComposer';
import TeamMessageList from '../components/TeamMessageList';
import TeamThreadHeader from '../components/TeamThreadHeader';
import ThreadLoadScreen from '../components/ThreadLoadScreen';
import { useTeamThread } from '../hooks/useTeamThread';

function TeamThreadView({ thread }) {
  const [quotedMessage, setQuotedMessage] = useState(null);
  const attachmentActions = useAttachmentActions();

  return (
    <Screen>
      <TeamThreadHeader thread={thread} />
      <AttachmentProvider actions={attachmentActions}>
        <KeyboardAvoidingArea>
          <Wallpaper />
          <TeamMessageList thread={thread} onQuote={setQuotedMessage} />
          <TeamComposer thread={thread} quotedMessage={quotedMessage} onClearQuote={() => setQuotedMessage(null)} />
        </KeyboardAvoidingArea>
      </AttachmentProvider>
    </Screen>
  );
}

export default function TeamThreadScreen({ route }) {
  const { threadId } = route.params;
  const query = useTeamThread(threadId);
  return query.document ? (
    <TeamThreadView key={threadId} thread={query.document} />
  ) : (
    <ThreadLoadScreen query={query} />
  );
}
