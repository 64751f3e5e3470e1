import ArticleFormScreen from './screens/ArticleFormScreen';
import ArticleScreen from './screens/ArticleScreen';
import KnowledgeBaseScreen from './screens/KnowledgeBaseScreen';

export const KNOWLEDGE_BASE_SCREENS = {
  KnowledgeBase: KnowledgeBaseScreen,
  Article: ArticleScreen,
  ArticleForm: ArticleFormScreen,
};
