import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from './Avatar';
import ChoiceRow from './ChoiceRow';
import ListHint from './ListHint';
import RowGroup from './RowGroup';
import SearchField from './SearchField';
import { SPACING } from '../theme/metrics';

const SEARCH_THRESHOLD = 8;
const MAX_VISIBLE_COUNT = 50;

/** Chooses the ids of several `records`, which are users or teams. */
export default function ChecklistField({ control, name, label, records, icon }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [searchText, setSearchText] = useState('');
  const [initialIds] = useState(field.value);
  const matches = records
    .filter((record) => normalizeSearchText(record.name).includes(normalizeSearchText(searchText).trim()))
    .sort((first, second) => Number(initialIds.includes(second.id)) - Number(initialIds.includes(first.id)));

  function toggleRecord(id) {
    field.onChange(
      field.value.includes(id) ? field.value.filter((selectedId) => selectedId !== id) : [...field.value, id],
    );
  }

  return (
    <RowGroup label={label}>
      {records.length > SEARCH_THRESHOLD && (
        <SearchField
          label={t('people.searchByName')}
          value={searchText}
          style={styles.search}
          onChangeText={setSearchText}
        />
      )}
      {matches.slice(0, MAX_VISIBLE_COUNT).map((record) => (
        <ChoiceRow
          key={record.id}
          role="checkbox"
          leading={<Avatar id={record.id} name={record.name} icon={icon} size={36} />}
          title={record.name}
          isSelected={field.value.includes(record.id)}
          onPress={() => toggleRecord(record.id)}
        />
      ))}
      {matches.length > MAX_VISIBLE_COUNT && <ListHint text={t('people.searchForMore')} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
