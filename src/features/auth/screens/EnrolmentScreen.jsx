import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import QrCodeCard from '../../../components/QrCodeCard';
import { useCopyText } from '../../../hooks/useCopyText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { MONOSPACE_FONT } from '../../../theme/fonts';
import { SPACING } from '../../../theme/metrics';
import AuthLayout from '../components/AuthLayout';
import TotpCodeForm from '../components/TotpCodeForm';

export default function EnrolmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const { enrolmentUri } = route.params;
  const setupKey = new URL(enrolmentUri).searchParams.get('secret');

  return (
    <AuthLayout
      title={t('auth.enrolmentTitle')}
      message={t('auth.enrolmentMessage')}
      footer={<TotpCodeForm autoFocus={false} />}
      onBack={navigation.goBack}
    >
      <View style={styles.setup}>
        <Button
          variant="tonal"
          icon="open-outline"
          label={t('auth.openAuthenticator')}
          onPress={() => openUrl(enrolmentUri, t('auth.noAuthenticator'))}
        />
        <QrCodeCard value={enrolmentUri} label={t('auth.enrolmentQrCode')} />
        <View>
          <AppText
            selectable
            size="label"
            color="textSecondary"
            textDirection="ltr"
            style={[MONOSPACE_FONT, styles.setupKey]}
          >
            {setupKey.match(/.{1,4}/g).join(' ')}
          </AppText>
          <Button
            variant="text"
            icon="copy-outline"
            label={t('auth.copySetupKey')}
            onPress={() => copyText(setupKey)}
          />
        </View>
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  setup: { alignItems: 'center', gap: SPACING.lg },
  setupKey: { marginTop: SPACING.sm, textAlign: 'center' },
});
