import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { translateRefusal } from '../translateRefusal';

export default function RefusedRow({ rowNumber, refusal }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="alert-circle-outline" tone="warning" />}
      title={t('contactImport.row', { rowNumber })}
      subtitle={translateRefusal(t, refusal)}
    />
  );
}
