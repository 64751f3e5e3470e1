import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { confirmRecoveryCodes } from '../../../store/session/signInThunks';
import { MONOSPACE_FONT } from '../../../theme/fonts';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import AuthError from '../components/AuthError';
import AuthLayout from '../components/AuthLayout';

export default function SaveRecoveryCodesScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const { session, recoveryCodes } = route.params;
  const confirmation = useAsyncAction(() => dispatch(confirmRecoveryCodes(session)), { isErrorInline: true });

  const footer = (
    <>
      <AuthError action={confirmation} onRetry={confirmation.runAction} />
      <Button label={t('auth.codesSaved')} isPending={confirmation.isPending} onPress={confirmation.runAction} />
    </>
  );
  return (
    <AuthLayout title={t('auth.saveCodesTitle')} message={t('auth.saveCodesMessage')} footer={footer}>
      <View style={[styles.codes, { backgroundColor: colors.surface }]}>
        {recoveryCodes.map((code) => (
          <AppText key={code} selectable size="message" textDirection="ltr" style={[MONOSPACE_FONT, styles.code]}>
            {code}
          </AppText>
        ))}
      </View>
      <Button
        variant="tonal"
        icon="copy-outline"
        label={t('auth.copyCodes')}
        onPress={() => copyText(recoveryCodes.join('\n'))}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md, borderRadius: RADII.lg },
  code: { flexGrow: 1, minWidth: '50%', paddingVertical: SPACING.sm, textAlign: 'center' },
});
