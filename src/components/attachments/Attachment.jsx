import { BYTES_PER_MEGABYTE, getAttachmentKind, MAX_ATTACHMENT_BYTES } from '@dostika/domain/attachments';
import { useTranslation } from 'react-i18next';

import AudioAttachment from './AudioAttachment';
import DocumentAttachment from './DocumentAttachment';
import FileCard from './FileCard';
import ImageAttachment from './ImageAttachment';
import VideoAttachment from './VideoAttachment';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

function getAspectRatio({ width, height }) {
  return width && height
    ? Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height))
    : DEFAULT_ASPECT_RATIO;
}

/** One attachment in any state, as wide as its parent. It needs an AttachmentProvider, and its id as `key`. */
export default function Attachment({
  attachment,
  palette,
  isSticker,
  aspectRatio = getAspectRatio(attachment),
  onRetryDownload,
}) {
  const { t } = useTranslation();
  const { status } = attachment;
  const sharedProps = { attachment, palette };

  if (status !== 'ready') {
    return (
      <FileCard
        {...sharedProps}
        note={t(`attachments.statuses.${status}`, { limit: MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE })}
        isBusy={status === 'downloading'}
        action={status === 'failed' && { icon: 'refresh', label: t('common.retry'), onPress: onRetryDownload }}
      />
    );
  }
  switch (getAttachmentKind(attachment)) {
    case 'image':
      return (
        <ImageAttachment {...sharedProps} isSticker={isSticker} style={{ aspectRatio: isSticker ? 1 : aspectRatio }} />
      );
    case 'video':
      return <VideoAttachment attachment={attachment} style={{ aspectRatio }} />;
    case 'audio':
      return <AudioAttachment {...sharedProps} />;
    default:
      return <DocumentAttachment {...sharedProps} />;
  }
}
