import { convertTextToHtml } from '@dostika/domain/emailHtml';
import { convertMarkdownToEditorHtml } from '@dostika/domain/markdownHtml';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AttachSheet from '../../../../components/attachments/AttachSheet';
import { listFileSourceTiles } from '../../../../components/attachments/listFileSourceTiles';
import IconButton from '../../../../components/IconButton';
import { SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';
import { useReplyTools } from '../../hooks/useReplyTools';
import ReplyToolSheet from '../replyTools/ReplyToolSheet';
import FormatButton, { FORMATS } from './FormatButton';
import LinkSheet from './LinkSheet';

export default function EmailToolbar({
  conversationId,
  text,
  control,
  editorRef,
  activeFormats,
  onPickFiles,
  onReplaceHtml,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const html = useWatch({ control, name: 'html' });
  const tools = useReplyTools({ conversationId, text });
  const attachTiles = [...listFileSourceTiles(t, onPickFiles), ...tools.tiles];

  function showSheet(sheetName) {
    editorRef.current.dismissKeyboard();
    setOpenSheet(sheetName);
  }

  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { borderColor: colors.border, paddingBottom: insets.bottom + SPACING.xs }]}
    >
      {FORMATS.map((format) => (
        <FormatButton
          key={format}
          format={format}
          isActive={activeFormats.includes(format)}
          onPress={() => editorRef.current.toggleFormat(format)}
        />
      ))}
      <IconButton icon="link-outline" label={t('email.addLink')} onPress={() => showSheet('link')} />
      <View style={styles.spacer} />
      <IconButton icon="attach" label={t('attachments.attach')} onPress={() => showSheet('attach')} />
      {openSheet === 'link' && (
        <LinkSheet onInsert={(link) => editorRef.current.insertLink(link)} onClose={closeSheet} />
      )}
      {openSheet === 'attach' && <AttachSheet tiles={attachTiles} onClose={closeSheet} />}
      <ReplyToolSheet
        tools={tools}
        conversationId={conversationId}
        text={html}
        isHtml
        onInsertMarkdown={(markdown) => editorRef.current.insertHtml(convertMarkdownToEditorHtml(markdown))}
        onInsertText={(addedText) => editorRef.current.insertHtml(convertTextToHtml(addedText))}
        onReplaceText={onReplaceHtml}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  spacer: { flex: 1 },
});
