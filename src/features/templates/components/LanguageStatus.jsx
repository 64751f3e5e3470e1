import { getEditRefusalReason } from '@dostika/domain/templateEditing';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import { isolateText } from '../../../i18n/textDirection';
import { getRejectionText, STATUS_APPEARANCES } from '../templateStatuses';

export default function LanguageStatus({ language }) {
  const { t } = useTranslation();
  const { status, category, reviewNote, externalId, draft } = language;
  const lines = [
    status === 'rejected' && getRejectionText(t, language),
    reviewNote && isolateText(reviewNote),
    t(`templates.statusHints.${status}`),
  ];

  return (
    <>
      <Banner
        {...STATUS_APPEARANCES[status]}
        title={`${t(`templates.statuses.${status}`)} · ${t(`templateCategories.${category}`)}`}
        message={lines.filter(Boolean).join('\n')}
      />
      {Boolean(externalId && draft) && <Banner tone="info" icon="create-outline" message={t('templates.hasChanges')} />}
      {getEditRefusalReason(language) === 'template-read-only' && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t('errors.template-read-only')} />
      )}
    </>
  );
}
