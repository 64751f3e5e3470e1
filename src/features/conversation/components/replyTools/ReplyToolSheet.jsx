import ArticlePicker from '../ArticlePicker';
import DraftTranslationSheet from './DraftTranslationSheet';
import SavedReplyPicker from './SavedReplyPicker';
import SuggestionSheet from './SuggestionSheet';

/** Shows the open sheet of `tools`, the result of useReplyTools. Its callbacks change only the draft. */
export default function ReplyToolSheet({
  tools,
  conversationId,
  text,
  isHtml,
  onInsertMarkdown,
  onInsertText,
  onReplaceText,
}) {
  const sheetProps = { conversationId, onClose: () => tools.setToolName(null) };

  switch (tools.toolName) {
    case 'article':
      return <ArticlePicker {...sheetProps} onInsert={onInsertMarkdown} />;
    case 'savedReply':
      return <SavedReplyPicker {...sheetProps} onInsert={onInsertText} />;
    case 'suggestion':
      return <SuggestionSheet {...sheetProps} onInsert={onInsertText} />;
    case 'translation':
      return <DraftTranslationSheet {...sheetProps} text={text} isHtml={isHtml} onReplace={onReplaceText} />;
    default:
      return null;
  }
}
