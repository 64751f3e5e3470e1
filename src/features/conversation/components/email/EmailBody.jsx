import { createEmailDocument } from '@dostika/domain/emailHtml';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import FormattedText from '../../../../components/thread/FormattedText';
import { useOpenUrl } from '../../../../hooks/useOpenUrl';
import { usePlatformAdapters } from '../../../../hooks/usePlatformAdapters';
import { SPACING } from '../../../../theme/metrics';

/** Shows the sanitized `html`, or without one the message's text. Remote images and quoted history need a tap. */
export default function EmailBody({ message, html, hasRemoteImages, hasQuotes = Boolean(message.email.quotedText) }) {
  const { t } = useTranslation();
  const { EmailWebView } = usePlatformAdapters();
  const openUrl = useOpenUrl();
  const [shouldLoadImages, setShouldLoadImages] = useState(false);
  const [shouldShowQuotes, setShouldShowQuotes] = useState(false);
  const text = shouldShowQuotes ? `${message.body}\n\n${message.email.quotedText}` : message.body;

  return (
    <>
      {hasRemoteImages && !shouldLoadImages && (
        <Banner
          tone="info"
          icon="shield-checkmark-outline"
          message={t('email.imagesBlocked')}
          action={{ label: t('email.showImages'), onPress: () => setShouldLoadImages(true) }}
          style={styles.banner}
        />
      )}
      {html ? (
        <EmailWebView
          html={createEmailDocument(html, { shouldLoadImages, shouldShowQuotes })}
          label={t('email.content')}
          onOpenUrl={openUrl}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.text}>
          <FormattedText text={text} color="textPrimary" linkColor="accentText" onOpenUrl={openUrl} />
        </ScrollView>
      )}
      {hasQuotes && (
        <Button
          variant="text"
          icon="ellipsis-horizontal"
          label={shouldShowQuotes ? t('email.hideQuotes') : t('email.showQuotes')}
          onPress={() => setShouldShowQuotes(!shouldShowQuotes)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  text: { padding: SPACING.lg },
});
