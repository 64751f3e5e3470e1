import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { joinLabels } from '../../../components/joinLabels';
import { SPACING } from '../../../theme/metrics';

/** The buttons or cards of a draft, with their count, the error at `errorPath` or `refusalText`, and an Add button. */
export default function ListEditor({ label, hint, count, limit, errorPath, refusalText, addLabel, onAdd, children }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const errorText = refusalText || get(errors, errorPath)?.message;

  return (
    <View style={styles.list}>
      <AppText size="label" weight="medium" color="textSecondary">
        {joinLabels([label, t('templateEditor.usage', { used: count, limit })])}
      </AppText>
      {Boolean(hint) && (
        <AppText size="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
      {children}
      {Boolean(errorText) && (
        <AppText role="alert" size="caption" color="danger">
          {errorText}
        </AppText>
      )}
      <Button variant="text" icon="add" label={addLabel} style={styles.add} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  add: { alignSelf: 'flex-start', marginVertical: -SPACING.xs, paddingHorizontal: 0 },
});
