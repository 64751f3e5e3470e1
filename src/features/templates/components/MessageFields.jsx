import { DRAFT_HEADER_TYPES } from '@dostika/domain/templateDrafts';
import { listVariableNames, MEDIA_HEADER_TYPES } from '@dostika/domain/templates';
import { MAX_FOOTER_LENGTH, MESSAGE_LIMITS } from '@dostika/domain/templateValidation';
import { MAX_HEADER_LENGTH } from '@dostika/domain/templateValues';
import { useController, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BodyFields from './BodyFields';
import ButtonListField from './ButtonListField';
import ChipChoice from './ChipChoice';
import DraftField from './DraftField';
import SampleFileField from './SampleFileField';

export default function MessageFields() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { value: headerType, onChange: setHeaderType } = useController({ name: 'headerType' }).field;
  const hasHeaderVariable = listVariableNames(useWatch({ name: 'headerText' })).length > 0;
  const { fields: buttons, replace: replaceButtons } = useFieldArray({ name: 'buttons' });

  return (
    <>
      <ChipChoice
        label={t('templateEditor.header')}
        values={DRAFT_HEADER_TYPES}
        value={headerType}
        getLabel={(type) => t(`templateEditor.headerTypes.${type}`)}
        onChange={setHeaderType}
      />
      {headerType === 'text' && (
        <DraftField name="headerText" label={t('templateEditor.headerText')} limit={MAX_HEADER_LENGTH} />
      )}
      {headerType === 'text' && hasHeaderVariable && (
        <DraftField name="headerSample" label={t('templateEditor.headerSample')} />
      )}
      {MEDIA_HEADER_TYPES.includes(headerType) && <SampleFileField headerType={headerType} />}
      <BodyFields label={t('templateEditor.body')} limit={MESSAGE_LIMITS.maxBodyLength} />
      <DraftField name="footer" label={t('templateEditor.footer')} limit={MAX_FOOTER_LENGTH} />
      <ButtonListField
        buttons={buttons}
        limits={MESSAGE_LIMITS}
        onChange={(getNextButtons) => replaceButtons(getNextButtons(getValues('buttons')))}
      />
    </>
  );
}
