import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentContext } from './AttachmentContext';
import FileCard from './FileCard';

export default function DocumentAttachment({ attachment, palette, note }) {
  const { t } = useTranslation();
  const { openDocument, shareFile } = useContext(AttachmentContext);
  const [isBusy, setIsBusy] = useState(false);

  async function runWithProgress(performAction) {
    setIsBusy(true);
    await performAction(attachment);
    setIsBusy(false);
  }

  return (
    <FileCard
      attachment={attachment}
      palette={palette}
      note={note}
      isBusy={isBusy}
      action={{ icon: 'share-outline', label: t('attachments.share'), onPress: () => runWithProgress(shareFile) }}
      onPress={() => runWithProgress(openDocument)}
    />
  );
}
