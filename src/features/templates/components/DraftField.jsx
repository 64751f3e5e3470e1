import { countCharacters } from '@dostika/domain/channelPolicies';
import { MAX_DRAFT_TEXT_LENGTH } from '@dostika/domain/templateDrafts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField';
import { useFormatters } from '../../../i18n/useFormatters';

/** A text of the draft. With `limit` it counts characters; a longer text is reported, not truncated. */
export default function DraftField({ name, limit, ...props }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState: { error },
  } = useController({ name });

  return (
    <TextField
      ref={ref}
      value={value}
      hint={
        limit && t('templateEditor.usage', { used: formatNumber(countCharacters(value)), limit: formatNumber(limit) })
      }
      errorText={error?.message}
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
