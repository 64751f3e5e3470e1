import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DeleteButton from '../../../components/DeleteButton';
import IconButton from '../../../components/IconButton';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { deleteArticle } from '../../../store/articles/articleThunks';

/** The header's Edit and Delete buttons. */
export default function ArticleAdminActions({ article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: articleId, title: name } = article;
  const deletion = useDeleteRecord(name, () => deleteArticle(articleId));

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ArticleForm', { articleId })}
      />
      <DeleteButton
        label={t('articles.delete')}
        name={name}
        message={t('articles.deleteMessage')}
        deletion={deletion}
      />
    </>
  );
}
