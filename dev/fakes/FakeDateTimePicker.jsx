import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../src/components/Button';
import Sheet from '../../src/components/Sheet';
import TextField from '../../src/components/TextField';

const FORMAT = 'YYYY-MM-DD HH:mm';

/** Takes the time as text, where no system picker exists. */
export default function FakeDateTimePicker({ title, value, onChange, onClose }) {
  const initialText = moment(value).format(FORMAT);
  const [text, setText] = useState(initialText);
  const time = moment(text, FORMAT, true);

  function confirmTime() {
    onClose();
    onChange(time.valueOf());
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.form}>
        <TextField label={FORMAT} defaultValue={initialText} onChangeText={setText} />
        <Button label="Done" isDisabled={!time.isValid()} onPress={confirmTime} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingHorizontal: 16 },
});
