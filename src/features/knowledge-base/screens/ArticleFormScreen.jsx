import { ARTICLE_FIELD_SCHEMAS, MAX_ARTICLE_TITLE_LENGTH } from '@dostika/domain/articles';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import SegmentedControl from '../../../components/SegmentedControl';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useSaveRecord } from '../../../hooks/useSaveRecord';
import { createArticle, updateArticle } from '../../../store/articles/articleThunks';
import ArticleContent from '../components/ArticleContent';
import ArticleProperties from '../components/ArticleProperties';

const articleSchema = z.object(ARTICLE_FIELD_SCHEMAS);

function ArticleForm({ article }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('write');
  const { control, handleSubmit, formState, getValues } = useForm({
    resolver: zodResolver(articleSchema),
    defaultValues: article,
  });
  const saving = useSaveRecord({
    recordId: article.id,
    initialFields: article,
    createRecord: createArticle,
    updateRecord: updateArticle,
    getDetailRoute: (articleId) => ({ name: 'Article', params: { articleId } }),
  });

  return (
    <RecordForm
      title={article.id ? t('articles.edit') : t('articles.new')}
      saving={saving}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saving.runAction, () => setTab('write'))}
    >
      <SegmentedControl
        options={['write', 'preview'].map((value) => ({ value, label: t(`articles.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'preview' ? (
        <ArticleContent article={getValues()} />
      ) : (
        <>
          <FormTextField
            control={control}
            name="title"
            label={t('articles.titleField')}
            maxLength={MAX_ARTICLE_TITLE_LENGTH}
          />
          <FormTextField
            multiline
            isTall
            control={control}
            name="body"
            label={t('articles.body')}
            hint={t('articles.markdownHint')}
          />
          <ArticleProperties control={control} />
        </>
      )}
    </RecordForm>
  );
}

/** Edits `articleId`, or creates an article, optionally in `category`. */
export default function ArticleFormScreen({ route }) {
  const { i18n } = useTranslation();
  const { articleId, category } = route.params;
  const query = useLiveDocument('articles', articleId);

  if (articleId && !query.document) {
    return <RecordLoadScreen query={query} />;
  }
  const newArticle = { title: '', body: '', category: category ?? '', language: i18n.language, isPublic: false };
  return <ArticleForm article={query.document ?? newArticle} />;
}
