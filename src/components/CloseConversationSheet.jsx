import { MAX_TAG_LENGTH } from '@dostika/domain/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import TextField from './TextField';

// The text state lives inside the sheet: across its portal, a controlled input would update one render late.
function CloseForm({ action }) {
  const { t } = useTranslation();
  const [tag, setTag] = useState('');

  return (
    <View style={styles.form}>
      <AppText color="textSecondary">{t('close.explanation')}</AppText>
      <TextField
        label={t('close.tagLabel')}
        placeholder={t('close.tagPlaceholder')}
        value={tag}
        maxLength={MAX_TAG_LENGTH}
        enterKeyHint="done"
        onChangeText={setTag}
      />
      <Button label={t('close.confirm')} isPending={action.isPending} onPress={() => action.runAction(tag)} />
    </View>
  );
}

/** `action` is a result of useAsyncAction, which receives the tag. */
export default function CloseConversationSheet({ title, action, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet title={title ?? t('close.title')} onClose={onClose}>
      <CloseForm action={action} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
