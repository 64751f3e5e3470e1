import { convertMarkdownToMessage } from '@dostika/domain/markdownText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollArea from '../../../components/ScrollArea';
import StaleDataBanner from '../../../components/StaleDataBanner';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectHasRole } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';
import ArticleAdminActions from '../components/ArticleAdminActions';
import ArticleContent from '../components/ArticleContent';

export default function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const copyText = useCopyText();
  const isAdmin = useSelector((state) => selectHasRole(state, 'admin'));
  const query = useLiveDocument('articles', route.params.articleId);
  const article = query.document;

  if (!article) {
    return <RecordLoadScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader actions={isAdmin && <ArticleAdminActions article={article} />} onBack={navigation.goBack} />
      <StaleDataBanner query={query} />
      <ScrollArea contentStyle={styles.content}>
        <ArticleContent article={article} />
        <AppText size="label" color="textSecondary">
          {t('articles.updated', { date: formatDate(article.updatedAt, now) })}
        </AppText>
        <View style={styles.buttons}>
          {article.isPublic && (
            <Button
              variant="tonal"
              icon="link-outline"
              label={t('articles.copyLink')}
              style={styles.button}
              onPress={() => copyText(article.publicUrl)}
            />
          )}
          <Button
            variant="neutral"
            icon="copy-outline"
            label={t('articles.copyText')}
            style={styles.button}
            onPress={() => copyText(convertMarkdownToMessage(article.body))}
          />
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
