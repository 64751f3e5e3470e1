import { MAX_QUERY_LENGTH } from '@dostika/domain/searchText';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import SearchField from './SearchField';
import Sheet from './Sheet';

// The text state lives inside the sheet: across its portal, a controlled input would update one render late.
export function SheetSearchField({ label, onChangeText }) {
  const [text, setText] = useState('');

  function changeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }
  return (
    <SearchField
      label={label}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      style={styles.field}
      onChangeText={changeText}
    />
  );
}

/** A sheet with a search field, initially empty, above the matching rows in `children`. */
export default function SearchSheet({ title, searchLabel, onChangeSearchText, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetSearchField label={searchLabel} onChangeText={onChangeSearchText} />
      <View style={styles.rows}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  // The sheet takes its content's height, and would otherwise move with every keystroke.
  rows: { minHeight: 320 },
});
