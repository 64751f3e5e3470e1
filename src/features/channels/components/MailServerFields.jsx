import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import SettingField from '../../../components/SettingField';
import { SPACING } from '../../../theme/metrics';

/** `protocol` is `smtp` or `imap`, and `failureReason` the result of that server's connection test. */
export default function MailServerFields({ control, protocol, failureReason }) {
  const { t } = useTranslation();

  return (
    <View style={styles.server}>
      <View style={styles.fields}>
        <View style={styles.host}>
          <SettingField
            control={control}
            name={`${protocol}Host`}
            label={t(`mailAccount.${protocol}Host`)}
            inputMode="url"
          />
        </View>
        <View style={styles.port}>
          <SettingField
            control={control}
            name={`${protocol}Port`}
            label={t(`mailAccount.${protocol}Port`)}
            inputMode="numeric"
          />
        </View>
      </View>
      {Boolean(failureReason) && (
        <AppText role="alert" size="caption" color="danger">
          {t([`mailAccount.failures.${failureReason}`, `channelSetup.errorReasons.${failureReason}`])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  server: { gap: 6 },
  fields: { flexDirection: 'row', gap: SPACING.md },
  host: { flex: 1 },
  port: { width: 100 },
});
