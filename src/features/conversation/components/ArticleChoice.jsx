import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ArticleRow from '../../../components/articles/ArticleRow';
import MarkdownView from '../../../components/articles/MarkdownView';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

/** A row of the article picker, which expands to its insert buttons and the article's text. */
export default function ArticleChoice({ article, terms, isExpanded, onToggle, onInsert }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { body, language, isPublic, publicUrl } = article;

  return (
    <>
      <ArticleRow
        article={article}
        terms={terms}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.details}>
          {!isPublic && <Banner tone="warning" icon="lock-closed-outline" message={t('articlePicker.internalHint')} />}
          <View style={styles.buttons}>
            <Button label={t('articlePicker.insertText')} style={styles.button} onPress={() => onInsert(body)} />
            {isPublic && (
              <Button
                variant="tonal"
                label={t('articlePicker.insertLink')}
                style={styles.button}
                onPress={() => onInsert(`<${publicUrl}>`)}
              />
            )}
          </View>
          <MarkdownView markdown={body} language={language} onOpenUrl={openUrl} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
