import { convertEditorHtmlToText } from '@dostika/domain/emailHtml';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import { removeFormatting } from '../../../../components/thread/parseFormattedText';
import { useErrorText } from '../../../../hooks/useErrorText';
import { getTextDirection } from '../../../../i18n/textDirection';
import { RADII, SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';

/** Shows the text or the state of `request`, the result of useRequest. Its button closes the sheet and accepts the text. */
export default function AiResult({ request, isHtml = false, acceptLabel, onAccept, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorText = useErrorText();
  const { status, result, error, retryLoad } = request;
  const previewText = isHtml && result ? removeFormatting(convertEditorHtmlToText(result.text)) : result?.text;
  const cardStyle = [styles.card, { backgroundColor: colors.surface }];

  function acceptText() {
    onClose();
    onAccept(result.text);
  }

  return (
    <View style={styles.content}>
      {status === 'offline' && <Banner tone="warning" icon="cloud-offline-outline" message={t('errors.offline')} />}
      {status === 'error' && (
        <Banner message={getErrorText(error)} action={{ label: t('common.retry'), onPress: retryLoad }} />
      )}
      {status === 'loading' && (
        <View style={[cardStyle, styles.pending]}>
          <ActivityIndicator color={colors.primary} />
          <AppText color="textSecondary">{t('assistant.working')}</AppText>
        </View>
      )}
      {status === 'ready' && (
        <>
          <View aria-live="polite" style={cardStyle}>
            <AppText selectable size="message" textDirection={getTextDirection(previewText)}>
              {previewText}
            </AppText>
          </View>
          <AppText size="caption" color="textSecondary">
            {t('assistant.disclaimer')}
          </AppText>
        </>
      )}
      <Button label={acceptLabel} isDisabled={status !== 'ready'} onPress={acceptText} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  card: { minHeight: 96, padding: SPACING.lg, borderRadius: RADII.lg },
  pending: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
