import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';

/** The footer of an email's bubble. */
export default function OpenEmailButton({ message: { conversationId, id: messageId }, palette }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <Touchable
      style={[styles.button, { borderColor: colors[palette.inset] }]}
      onPress={() => navigation.navigate('Email', { conversationId, messageId })}
    >
      <AppText weight="medium" color={palette.accent}>
        {t('email.open')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
