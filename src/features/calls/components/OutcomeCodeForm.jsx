import { outcomeLabelSchema } from '@dostika/domain/callSchemas';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import * as z from 'zod/mini';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { runOperation } from '../../../store/operations/runOperation';
import SheetBody from './SheetBody';

const formSchema = z.object({ label: outcomeLabelSchema });

/** A `code` whose `id` is null is created. */
export default function OutcomeCodeForm({ code, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const updateCode = (changes) => runOperation('updateOutcomeCode', { ...changes, outcomeCodeId: code.id });
  const { control, saving, submitForm } = useOperationForm({
    schema: formSchema,
    defaultValues: { label: code.label },
    createRequest: (values) => (code.id ? updateCode(values) : runOperation('createOutcomeCode', values)),
    onSaved,
  });
  const activation = useAsyncAction(() => dispatch(updateCode({ active: !code.active })).then(onSaved));

  return (
    <SheetBody>
      <FormTextField
        control={control}
        name="label"
        label={t('outcomeCodes.name')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {saving.errorText && <Banner message={saving.errorText} />}
      <Button label={t('common.save')} isPending={saving.isPending} onPress={submitForm} />
      {code.id && (
        <Button
          variant="neutral"
          label={code.active ? t('outcomeCodes.deactivate') : t('outcomeCodes.activate')}
          isPending={activation.isPending}
          onPress={activation.runAction}
        />
      )}
    </SheetBody>
  );
}
