import { StyleSheet, View } from 'react-native';

import FormLayout from '../../../components/FormLayout';
import { SPACING } from '../../../theme/metrics';

/** A step of an import or a merge: full-width rows and cards above a `footer` of buttons. */
export default function StepLayout({ footer, children }) {
  return (
    <FormLayout horizontalPadding={0} footer={<View style={styles.footer}>{footer}</View>}>
      <View>{children}</View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
