import { IMPORT_FIELDS } from '@dostika/domain/contactColumns';
import { truncateCell } from '@dostika/domain/csv';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import FieldCard from '../../../components/FieldCard';
import NavigationRow from '../../../components/NavigationRow';
import OptionSheet from '../../../components/OptionSheet';
import StatusPill from '../../../components/StatusPill';

// An address book exports dozens of columns without any value.
function listFilledColumns({ headers, rows }) {
  return headers
    .map((header, index) => ({ index, header, sample: rows.find(({ cells }) => cells[index])?.cells[index] }))
    .filter(({ sample }) => sample);
}

export default function ColumnMapping({ table, columnFields, onChange }) {
  const { t } = useTranslation();
  const columns = useMemo(() => listFilledColumns(table), [table]);
  const [editedColumn, setEditedColumn] = useState(null);
  const getTitle = ({ header, index }) => truncateCell(header) || t('contactImport.column', { number: index + 1 });
  const getFieldLabel = (field) => (field ? t(`contactImport.fields.${field}`) : t('contactImport.skipColumn'));

  function renderColumn(column) {
    const field = columnFields[column.index];
    return (
      <NavigationRow
        key={column.index}
        title={getTitle(column)}
        subtitle={truncateCell(column.sample)}
        trailing={<StatusPill label={getFieldLabel(field)} tone={field ? 'accent' : 'neutral'} />}
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  return (
    <>
      <FieldCard>{columns.map(renderColumn)}</FieldCard>
      {editedColumn && (
        <OptionSheet
          title={getTitle(editedColumn)}
          options={[...IMPORT_FIELDS, null].map((field) => ({ value: field, label: getFieldLabel(field) }))}
          value={columnFields[editedColumn.index]}
          onChange={(field) => onChange(editedColumn.index, field)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
