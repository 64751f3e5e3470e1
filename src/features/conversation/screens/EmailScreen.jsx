import { getMessagesPath } from '@dostika/domain/messages';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Banner from '../../../components/Banner';
import LoadState from '../../../components/LoadState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import UserText from '../../../components/UserText';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useRequest } from '../../../hooks/useRequest';
import { fetchEmailHtml } from '../../../store/messages/emailThunks';
import { SPACING } from '../../../theme/metrics';
import EmailBody from '../components/email/EmailBody';
import { listAddressLines } from '../components/email/listAddressLines';

// The text, which the phone already has, stands in until the HTML arrives.
function ReceivedHtmlBody({ message }) {
  const { t } = useTranslation();
  const { status, result, retryLoad } = useRequest(fetchEmailHtml, {
    conversationId: message.conversationId,
    messageId: message.id,
  });

  return (
    <>
      {['offline', 'error'].includes(status) && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('email.plainTextOnly')}
          action={status === 'error' && { label: t('common.retry'), onPress: retryLoad }}
          style={styles.banner}
        />
      )}
      <EmailBody message={message} {...result} />
    </>
  );
}

export default function EmailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useLiveDocument(getMessagesPath(params.conversationId), params.messageId);
  const message = query.document;

  return (
    <Screen>
      <ScreenHeader title={t('channelTypes.email')} onBack={navigation.goBack} />
      {message ? (
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>
          <ScrollView style={styles.headerArea} contentContainerStyle={styles.headers}>
            <UserText selectable size="heading" weight="semibold">
              {message.email.subject || t('email.noSubject')}
            </UserText>
            {listAddressLines(t, message.email).map((line) => (
              <UserText key={line} selectable size="label" color="textSecondary">
                {line}
              </UserText>
            ))}
          </ScrollView>
          <View style={styles.content}>
            {message.email.htmlFileId ? (
              <ReceivedHtmlBody message={message} />
            ) : (
              <EmailBody message={message} html={message.email.html} />
            )}
          </View>
        </View>
      ) : (
        <LoadState
          query={query}
          emptyState={{ icon: 'mail-outline', title: t('records.missingTitle'), message: t('errors.not-found') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  headerArea: { flexGrow: 0, maxHeight: '30%' },
  headers: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  banner: { marginHorizontal: SPACING.lg },
});
