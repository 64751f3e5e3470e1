import { convertDraftToContent } from '@dostika/domain/templateDrafts';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADII, SPACING } from '../../../theme/metrics';
import { readDraft } from '../draftFormValues';
import SamplePreview from './SamplePreview';

const MAX_HEIGHT = 260;
// The header, the footer and one multiline field.
const FORM_HEIGHT = 400;

/** Stays above the fields, in the height that they and the keyboard leave. */
export default function DraftPreview() {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const freeHeight = useWindowDimensions().height - keyboardHeight - FORM_HEIGHT;
  const language = convertDraftToContent(readDraft(useWatch()));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.preview, { maxHeight: Math.max(0, Math.min(MAX_HEIGHT, freeHeight)) }]}
    >
      <SamplePreview language={language} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADII.lg,
  },
});
