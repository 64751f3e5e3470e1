import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import FormLayout from '../../../components/FormLayout';
import Logo from '../../../components/Logo';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';
import LanguageButton from './LanguageButton';

const HORIZONTAL_PADDING = 28;

/** Starts with a Back button when there is `onBack`, otherwise with the logo. */
export default function AuthLayout({ title, message, footer, onBack, children }) {
  const { isShort } = useScreenSize();

  return (
    <Screen>
      {onBack && <ScreenHeader onBack={onBack} />}
      <FormLayout footer={footer} horizontalPadding={HORIZONTAL_PADDING}>
        {!onBack && (
          <View style={[styles.logo, isShort && styles.shortLogo]}>
            <Logo isLarge />
            <LanguageButton />
          </View>
        )}
        <View style={styles.heading}>
          <AppText role="heading" size="display" weight="bold">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 48,
    marginBottom: SPACING.xl,
  },
  shortLogo: { marginTop: SPACING.lg, marginBottom: 0 },
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
