import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MarkdownView from '../../../components/articles/MarkdownView';
import StatusPill from '../../../components/StatusPill';
import UserText from '../../../components/UserText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { getLanguageDirection, LANGUAGE_NAMES } from '../../../i18n/languages';
import { SPACING } from '../../../theme/metrics';

export default function ArticleContent({ article }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { title, category, language, isPublic, body } = article;

  return (
    <View style={styles.content}>
      <UserText
        isParagraph
        role="heading"
        size="display"
        weight="bold"
        style={{ direction: getLanguageDirection(language) }}
      >
        {title}
      </UserText>
      <View style={styles.pills}>
        {isPublic ? (
          <StatusPill tone="accent" icon="globe-outline" label={t('articles.public')} />
        ) : (
          <StatusPill tone="warning" icon="lock-closed" label={t('articles.internal')} />
        )}
        {category !== '' && <StatusPill label={category} />}
        <StatusPill label={LANGUAGE_NAMES[language]} />
      </View>
      <MarkdownView markdown={body} language={language} onOpenUrl={openUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: SPACING.xs },
});
