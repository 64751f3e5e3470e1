import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import ComposerNotice from '../../../components/thread/ComposerNotice';
import MediaComposer from '../../../components/thread/MediaComposer';
import QuotedMessage from './QuotedMessage';

/** A MediaComposer below the quoted message. Quoting a message or starting a note opens the keyboard. */
export default function ConversationComposer({
  quotedMessage,
  header,
  isNote = false,
  onClearQuote,
  ...composerProps
}) {
  const { t } = useTranslation();
  const inputRef = useRef(null);

  useEffect(() => {
    if (quotedMessage || isNote) {
      inputRef.current?.focus();
    }
  }, [quotedMessage, isNote]);

  return (
    <MediaComposer
      {...composerProps}
      inputRef={inputRef}
      isNote={isNote}
      header={
        <>
          {header}
          {quotedMessage && (
            <ComposerNotice palette={BUBBLE_PALETTES.in} closeLabel={t('thread.removeQuote')} onClose={onClearQuote}>
              <QuotedMessage
                conversationId={quotedMessage.conversationId}
                quotedMessage={quotedMessage}
                palette={BUBBLE_PALETTES.in}
              />
            </ComposerNotice>
          )}
        </>
      }
    />
  );
}
