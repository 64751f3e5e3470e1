import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../../components/SelectField';
import { useFilePicker } from '../../../hooks/useFilePicker';

/** The file that WhatsApp's reviewer sees in a media header of type `headerType`. */
export default function SampleFileField({ pathPrefix = '', headerType }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name: `${pathPrefix}headerFile` });

  function storeFile([file]) {
    onChange(file);
    // Marks the field as touched, so that a file of the wrong type is reported at once.
    onBlur();
  }
  const { pickFiles } = useFilePicker({ selectionLimit: 1, onPick: storeFile });

  return (
    <SelectField
      label={t('templateEditor.sampleFile')}
      icon="attach"
      valueText={value?.name}
      placeholder={t('templatePicker.chooseFile')}
      errorText={error?.message}
      onPress={() => pickFiles(headerType === 'document' ? 'documents' : 'gallery')}
    />
  );
}
