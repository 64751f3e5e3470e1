import { formatDialString, MAX_DIAL_STRING_LENGTH, parseDialString } from '@dostika/domain/dialStrings';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Touchable from '../../../components/Touchable';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDefaultCountry } from '../../../hooks/useDefaultCountry';
import { RequestError } from '../../../services/RequestError';
import { startCall } from '../../../store/calls/callThunks';
import { SPACING } from '../../../theme/metrics';
import DialSuggestions from '../components/DialSuggestions';
import Keypad from '../components/Keypad';
import RoundButton from '../components/RoundButton';

const SEARCHABLE_PATTERN = /^\+?\d{2,}$/;
const MAX_LARGE_TEXT_LENGTH = 14;

function appendKey(dialString, key) {
  const isAllowed = dialString.length < MAX_DIAL_STRING_LENGTH && (key !== '+' || dialString === '');
  return isAllowed ? dialString + key : dialString;
}

export default function DialpadScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const country = useDefaultCountry();
  const [dialString, setDialString] = useState('');

  const dial = useAsyncAction(async (recipient) => {
    if ((await dispatch(startCall(recipient))) && navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const paste = useAsyncAction(async () => {
    const pastedString = parseDialString(await getStringAsync());
    if (pastedString === null) {
      throw new RequestError('no-number-to-paste');
    }
    setDialString(pastedString);
  });

  const callButton = (
    <RoundButton
      icon="call"
      variant="primary"
      label={t('calls.call')}
      size={72}
      hasCaption={false}
      isPending={dial.isPending}
      onPress={() => dial.runAction({ number: dialString })}
    />
  );
  const deleteButton = dialString !== '' && (
    <Touchable
      aria-label={t('dialpad.deleteDigit')}
      style={styles.deleteButton}
      onPress={() => setDialString((current) => current.slice(0, -1))}
      onLongPress={() => setDialString('')}
    >
      <Icon name="backspace-outline" size={28} color="textSecondary" />
    </Touchable>
  );
  return (
    <Screen>
      <ScreenHeader
        actions={
          <Button variant="text" icon="clipboard-outline" label={t('dialpad.paste')} onPress={paste.runAction} />
        }
        onBack={navigation.goBack}
      />
      <View style={styles.suggestions}>
        {SEARCHABLE_PATTERN.test(dialString) && <DialSuggestions dialString={dialString} onSelect={dial.runAction} />}
      </View>
      <View style={styles.display}>
        {dialString === '' ? (
          <AppText color="textSecondary">{t('dialpad.hint')}</AppText>
        ) : (
          <AppText
            aria-live="polite"
            size="display"
            textDirection="ltr"
            numberOfLines={1}
            ellipsizeMode="head"
            style={dialString.length <= MAX_LARGE_TEXT_LENGTH && styles.largeNumber}
          >
            {formatDialString(dialString, country)}
          </AppText>
        )}
      </View>
      <View style={{ paddingBottom: insets.bottom + SPACING.xl }}>
        <Keypad
          hasPlus
          centerAction={callButton}
          sideAction={deleteButton}
          onKeyPress={(key) => setDialString((current) => appendKey(current, key))}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flex: 1 },
  display: { height: 76, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  largeNumber: { fontSize: 32, lineHeight: 40 },
  deleteButton: { padding: SPACING.lg },
});
