import { MAX_TAG_LENGTH } from '@dostika/domain/schemas';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import FormTextField from '../../../components/FormTextField';
import { SPACING } from '../../../theme/metrics';
import { addTags, TAG_SEPARATOR_PATTERN } from '../contactFormValues';

export default function TagsField({ control }) {
  const { t } = useTranslation();
  const { value: tags, onChange: setTags } = useController({ control, name: 'tags' }).field;
  const { value: tagText, onChange: setTagText } = useController({ control, name: 'tagText' }).field;

  function commitText(text) {
    setTags(addTags(tags, text));
    setTagText('');
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="tagText"
        label={t('contacts.tags')}
        placeholder={t('contacts.tagsPlaceholder')}
        icon="pricetag-outline"
        maxLength={MAX_TAG_LENGTH}
        submitBehavior="submit"
        onChangeText={(text) => (TAG_SEPARATOR_PATTERN.test(text) ? commitText(text) : setTagText(text))}
        onSubmitEditing={() => commitText(tagText)}
      />
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            isActive
            icon="close"
            label={tag}
            aria-label={t('pickers.remove', { label: tag })}
            onPress={() => setTags(tags.filter((other) => other !== tag))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
