import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import { AttachmentContext } from '../../../components/attachments/AttachmentContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { selectHasAi } from '../../../store/workspace/workspaceSelectors';

export default function MessageMenu({ message, canQuote, actions, onTranslate, onClose }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { shareFile } = useContext(AttachmentContext);
  const hasAi = useSelector(selectHasAi);
  const { body, quotedMessage, attachments } = message;
  const canTranslate = hasAi && message.direction === 'in' && body !== '';
  const canShare = attachments.length === 1 && attachments[0].status === 'ready';

  return (
    <ActionSheet
      actions={[
        canQuote && {
          label: t('thread.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => actions.quoteMessage(message),
        },
        body && { label: t('thread.copy'), icon: 'copy-outline', onPress: () => copyText(body) },
        canTranslate && {
          label: t('assistant.translate'),
          icon: 'language-outline',
          onPress: () => onTranslate(message),
        },
        canShare && { label: t('attachments.share'), icon: 'share-outline', onPress: () => shareFile(attachments[0]) },
        quotedMessage && {
          label: t('thread.showQuoted'),
          icon: 'arrow-up-outline',
          onPress: () => actions.showMessage(quotedMessage.id),
        },
      ]}
      onClose={onClose}
    />
  );
}
