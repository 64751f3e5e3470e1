import { listVariableNames } from '@dostika/domain/templates';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import { SPACING } from '../../../theme/metrics';
import { insertVariable } from '../draftFormValues';
import DraftField from './DraftField';

/** The text of the message or of a card, and a sample for each of its variables. */
export default function BodyFields({ pathPrefix = '', label, limit }) {
  const { t } = useTranslation();
  const { getValues, setValue, setFocus } = useFormContext();
  const bodyPath = `${pathPrefix}body`;
  const samplesPath = `${pathPrefix}bodySamples`;
  const body = useWatch({ name: bodyPath }) ?? '';
  const cursorIndexRef = useRef(undefined);

  function addVariable() {
    const section = insertVariable({ body, bodySamples: getValues(samplesPath) }, cursorIndexRef.current);
    cursorIndexRef.current = undefined;
    setValue(samplesPath, section.bodySamples);
    setValue(bodyPath, section.body, { shouldDirty: true });
    setFocus(bodyPath);
  }

  function storeCursorIndex({ nativeEvent }) {
    cursorIndexRef.current = nativeEvent.selection.end;
  }

  return (
    <>
      <View>
        <DraftField multiline name={bodyPath} label={label} limit={limit} onSelectionChange={storeCursorIndex} />
        <Button
          variant="text"
          icon="add"
          label={t('templateEditor.addVariable')}
          style={styles.add}
          onPress={addVariable}
        />
      </View>
      {listVariableNames(body).map((name, index) => (
        <DraftField
          key={index}
          name={`${samplesPath}.${index}`}
          label={t('templateEditor.sample', { variable: `{{${name}}}` })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginBottom: -SPACING.sm, paddingHorizontal: 0 },
});
