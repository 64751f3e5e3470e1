import { TOTP_CODE_LENGTH } from '@dostika/domain/schemas';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import AppText from '../../../components/AppText';
import { verifyTotpCode } from '../../../store/session/signInThunks';
import { getFont } from '../../../theme/fonts';
import { MAX_FONT_SCALE, SPACING, TEXT_SIZES } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useSecondFactor } from '../hooks/useSecondFactor';
import AuthError from './AuthError';

/** Submits as soon as the last digit is typed. */
export default function TotpCodeForm({ autoFocus }) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const verification = useSecondFactor(verifyTotpCode);
  const { error } = verification;

  useEffect(() => {
    if (error && !error.isRetryable) {
      inputRef.current.clear();
    }
  }, [error]);

  return (
    <View>
      <AppText size="label" weight="medium" color="textSecondary">
        {t('auth.totpCode')}
      </AppText>
      <OtpInput
        ref={inputRef}
        type="numeric"
        autoFocus={autoFocus}
        numberOfDigits={TOTP_CODE_LENGTH}
        focusColor={colors.primary}
        textInputProps={{ 'aria-label': t('auth.totpCode'), autoComplete: 'one-time-code' }}
        textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
        theme={{
          // A code reads left to right in every language.
          containerStyle: StyleSheet.flatten([styles.digits, isRtl && styles.reversedDigits]),
          pinCodeContainerStyle: { ...styles.digit, borderColor: colors.inputBorder },
          filledPinCodeContainerStyle: { borderColor: colors.primary },
          pinCodeTextStyle: { ...TEXT_SIZES.display, ...getFont('medium', 'ltr'), color: colors.textPrimary },
        }}
        onTextChange={setCode}
        onFilled={verification.runAction}
      />
      <View style={styles.status}>
        {verification.isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        <AuthError action={verification} onRetry={() => verification.runAction(code)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { gap: SPACING.md },
  reversedDigits: { flexDirection: 'row-reverse' },
  digit: { flex: 1, height: 52, borderWidth: 0, borderBottomWidth: 2, borderRadius: 0 },
  status: { minHeight: 20, marginTop: SPACING.lg },
});
