import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from './TextField';

/** A TextField bound to react-hook-form. The schema's error message is translated as `validation.<message>`. */
export default function FormTextField({ control, name, ...props }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText = error && t([`validation.${error.message}`, 'validation.invalid']);

  return <TextField ref={ref} value={value} errorText={errorText} onChangeText={onChange} onBlur={onBlur} {...props} />;
}
