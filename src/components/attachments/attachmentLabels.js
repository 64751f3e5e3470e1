import { BYTES_PER_MEGABYTE, getAttachmentKind } from '@dostika/domain/attachments';

const BYTES_PER_KILOBYTE = 1024;

export function getAttachmentTitle(t, attachment) {
  return attachment.name || t(`messageTypes.${getAttachmentKind(attachment)}`);
}

export function formatFileSize({ t, formatNumber }, size) {
  return size < BYTES_PER_MEGABYTE
    ? t('attachments.kilobytes', { value: formatNumber(Math.ceil(size / BYTES_PER_KILOBYTE)) })
    : t('attachments.megabytes', { value: formatNumber(size / BYTES_PER_MEGABYTE, { maximumFractionDigits: 1 }) });
}

export function formatPlaybackTime(seconds) {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
