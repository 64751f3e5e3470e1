import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

/** The scrolling body of a screen, whose end stays clear of the home bar. */
export default function ScrollArea({ contentStyle, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { paddingBottom: insets.bottom + SPACING.lg }]}
      {...props}
    />
  );
}
