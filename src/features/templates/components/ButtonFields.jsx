import { listVariableNames } from '@dostika/domain/templates';
import { MAX_BUTTON_TEXT_LENGTH } from '@dostika/domain/templateValidation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DraftField from './DraftField';

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** The fields of the button at `path`. */
export default function ButtonFields({ path, type }) {
  const { t } = useTranslation();
  const hasUrlVariable = listVariableNames(useWatch({ name: `${path}.url` }) ?? '').length > 0;

  if (type === 'copyCode') {
    return (
      <DraftField
        name={`${path}.sample`}
        label={t('templateEditor.sampleCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    );
  }
  return (
    <>
      <DraftField name={`${path}.text`} label={t('templateEditor.buttonText')} limit={MAX_BUTTON_TEXT_LENGTH} />
      {type === 'phone' && (
        <DraftField
          name={`${path}.phone`}
          label={t('templateEditor.phone')}
          hint={t('templateEditor.phoneHint')}
          inputMode="tel"
        />
      )}
      {type === 'url' && (
        <DraftField
          {...LITERAL_INPUT_PROPS}
          name={`${path}.url`}
          label={t('templateEditor.url')}
          hint={t('templateEditor.urlHint', { variable: '{{1}}' })}
          inputMode="url"
        />
      )}
      {hasUrlVariable && (
        <DraftField {...LITERAL_INPUT_PROPS} name={`${path}.sample`} label={t('templateEditor.urlSample')} />
      )}
    </>
  );
}
