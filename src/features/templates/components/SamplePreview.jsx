import { renderTemplate } from '@dostika/domain/templateValues';
import { useTranslation } from 'react-i18next';

import AttachmentProvider from '../../../components/attachments/AttachmentProvider';
import TemplatePreview from '../../../components/templates/TemplatePreview';
import { useAttachmentActions } from '../../../hooks/useAttachmentActions';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

/** Shows one language of a template, filled with its samples. */
export default function SamplePreview({ language }) {
  const { t } = useTranslation();
  const attachmentActions = useAttachmentActions();
  const openUrl = useOpenUrl();
  const { body, samples, sampleFiles = [] } = language;

  return (
    <AttachmentProvider actions={attachmentActions}>
      <TemplatePreview
        content={renderTemplate({ ...language, body: body || t('templateEditor.emptyPreview') }, samples)}
        attachments={sampleFiles.map((file) => ({ ...file, status: 'ready' }))}
        onOpenUrl={openUrl}
      />
    </AttachmentProvider>
  );
}
