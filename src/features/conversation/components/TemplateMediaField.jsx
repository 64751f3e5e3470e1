import { useTranslation } from 'react-i18next';

import SelectField from '../../../components/SelectField';
import { useFilePicker } from '../../../hooks/useFilePicker';

/** Chooses the draft `file` of a media header, whose `kind` is `image`, `video` or `document`. */
export default function TemplateMediaField({ kind, file, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { pickFiles, isPicking } = useFilePicker({ selectionLimit: 1, onPick: ([pickedFile]) => onChange(pickedFile) });

  return (
    <SelectField
      {...fieldProps}
      icon="attach"
      valueText={isPicking ? undefined : file?.name}
      placeholder={isPicking ? t('common.loading') : t('templatePicker.chooseFile')}
      onPress={() => pickFiles(kind === 'document' ? 'documents' : 'gallery')}
      onClear={() => onChange(null)}
    />
  );
}
