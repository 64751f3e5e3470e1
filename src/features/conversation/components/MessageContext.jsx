import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BubbleCard from '../../../components/thread/BubbleCard';
import BubbleLabel from '../../../components/thread/BubbleLabel';
import Touchable from '../../../components/Touchable';
import { useUserName } from '../../../hooks/useUserName';
import { selectUserId } from '../../../store/session/sessionSlice';
import { listAddressLines } from './email/listAddressLines';
import QuotedMessage from './QuotedMessage';
import SharedLinks from './SharedLinks';

// Returns null for the user's own replies and for the customer of a direct conversation.
function useAuthorName({ direction, sentById, senderName }) {
  const { t } = useTranslation();
  const isOwn = useSelector(selectUserId) === sentById;
  const userName = useUserName(sentById);
  if (direction === 'in') {
    return senderName === '' ? t('common.unnamedCustomer') : senderName;
  }
  if (sentById === null) {
    return t('thread.sentFromProviderApp');
  }
  return isOwn ? null : userName;
}

/** What a bubble shows above its content: the author, and where the message came from. */
export default function MessageContext({ message, palette, isFirstInGroup, actions }) {
  const { t } = useTranslation();
  const authorName = useAuthorName(message);
  const { direction, isForwarded, referral, productId, quotedMessage, automaticKind, email } = message;
  const isNote = direction === 'internal';

  return (
    <>
      {isNote && (
        <BubbleLabel
          icon="lock-closed"
          text={t('thread.internalNoteBy', { name: authorName ?? t('conversation.you') })}
          color={palette.accent}
        />
      )}
      {automaticKind && (
        <BubbleLabel
          icon="sparkles"
          text={t(`channelMessages.automaticKinds.${automaticKind}`)}
          color={palette.accent}
        />
      )}
      {!isNote && !automaticKind && isFirstInGroup && authorName && (
        <BubbleLabel text={authorName} color={palette.accent} />
      )}
      {email &&
        listAddressLines(t, direction === 'in' ? { from: email.from, cc: email.cc } : email).map((line) => (
          <BubbleLabel key={line} text={line} color={palette.meta} />
        ))}
      {message.details?.links && <SharedLinks message={message} palette={palette} onOpenUrl={actions.openUrl} />}
      {isForwarded && <BubbleLabel icon="arrow-redo" text={t('thread.forwarded')} color={palette.meta} />}
      {referral && (
        <BubbleCard
          palette={palette}
          icon="megaphone"
          title={t('thread.fromAdvertisement')}
          lines={[referral.headline, referral.body]}
          onPress={referral.url?.startsWith('https://') ? () => actions.openUrl(referral.url) : undefined}
        />
      )}
      {productId && (
        <BubbleCard palette={palette} icon="pricetag" title={t('thread.aboutProduct')} lines={[productId]} />
      )}
      {quotedMessage && (
        <Touchable accessibilityHint={t('thread.showQuoted')} onPress={() => actions.showMessage(quotedMessage.id)}>
          <QuotedMessage conversationId={message.conversationId} quotedMessage={quotedMessage} palette={palette} />
        </Touchable>
      )}
    </>
  );
}
