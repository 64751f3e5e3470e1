import { REPLY_VARIABLES } from '@dostika/domain/savedReplies';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import FormTextField from '../../../components/FormTextField';
import { SPACING } from '../../../theme/metrics';

/** The `body` field, with chips that insert a variable at the cursor. */
export default function ReplyBodyField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'body' }).field;
  const [cursorIndex, setCursorIndex] = useState(null);

  function insertVariable(name) {
    const variable = `{${name}}`;
    const index = cursorIndex ?? value.length;
    onChange(value.slice(0, index) + variable + value.slice(index));
    setCursorIndex(index + variable.length);
  }

  return (
    <>
      <FormTextField
        multiline
        isTall
        control={control}
        name="body"
        label={t('savedReplies.body')}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
      />
      <View>
        <AppText size="label" weight="medium" color="textSecondary">
          {t('savedReplies.addVariable')}
        </AppText>
        <View style={styles.chips}>
          {REPLY_VARIABLES.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={t(`savedReplies.variables.${name}`)}
              onPress={() => insertVariable(name)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
