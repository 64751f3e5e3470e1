import { completeShortcutInHtml } from '@dostika/domain/emailHtml';
import { findShortcutQuery } from '@dostika/domain/savedReplies';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AttachmentProvider from '../../../../components/attachments/AttachmentProvider';
import DraftFileTray from '../../../../components/attachments/DraftFileTray';
import MediaPermissionSheet from '../../../../components/attachments/MediaPermissionSheet';
import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import KeyboardAvoidingArea from '../../../../components/KeyboardAvoidingArea';
import LeaveFormGuard from '../../../../components/LeaveFormGuard';
import Screen from '../../../../components/Screen';
import ScreenHeader from '../../../../components/ScreenHeader';
import UserText from '../../../../components/UserText';
import { useAttachmentActions } from '../../../../hooks/useAttachmentActions';
import { usePlatformAdapters } from '../../../../hooks/usePlatformAdapters';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/metrics';
import { useEmailDraft } from '../../hooks/useEmailDraft';
import SavedReplySuggestions from '../replyTools/SavedReplySuggestions';
import EmailHeaderFields from './EmailHeaderFields';
import EmailToolbar from './EmailToolbar';

/** A whole screen for writing an email. `draftOptions` go to useEmailDraft. */
export default function EmailEditor({ title, signature, senderChoice, conversationId, ...draftOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { RichTextEditor } = usePlatformAdapters();
  const attachmentActions = useAttachmentActions();
  const editorRef = useRef(null);
  const draft = useEmailDraft(draftOptions);
  const { form, files, isPicking, isSending, errorText } = draft;
  const hasDefaultHeaders = Boolean(draftOptions.defaultHeaders.to && draftOptions.defaultHeaders.subject);
  const [areHeadersExpanded, setAreHeadersExpanded] = useState(!hasDefaultHeaders);
  const [activeFormats, setActiveFormats] = useState([]);
  const [editorContent, setEditorContent] = useState({ version: 0, html: draft.initialHtml });
  const shortcutQuery = findShortcutQuery(draft.text);
  const canSend = (draft.text !== '' || files.length > 0) && !errorText && !isPicking;

  useEffect(() => {
    if (attachmentActions.isInCall) {
      editorRef.current.dismissKeyboard();
    }
  }, [attachmentActions.isInCall]);

  // The editor reads `initialHtml` only when it mounts.
  function replaceHtml(html) {
    form.setValue('html', html);
    setEditorContent({ version: editorContent.version + 1, html });
  }

  const sendButton = (
    <Button
      label={t('thread.send')}
      isPending={isSending}
      isDisabled={!canSend && !isSending}
      style={styles.sendButton}
      onPress={form.handleSubmit(draft.sendDraft, () => setAreHeadersExpanded(true))}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={title} actions={sendButton} onBack={navigation.goBack} />
      <AttachmentProvider actions={attachmentActions}>
        <KeyboardAvoidingArea>
          <EmailHeaderFields
            control={form.control}
            senderChoice={senderChoice}
            isExpanded={areHeadersExpanded}
            onExpand={() => setAreHeadersExpanded(true)}
          />
          <RichTextEditor
            key={editorContent.version}
            ref={editorRef}
            label={t('email.bodyLabel')}
            initialHtml={editorContent.html}
            shouldAutoFocus={hasDefaultHeaders || editorContent.version > 0}
            onChangeHtml={(html) => form.setValue('html', html)}
            onChangeFormats={setActiveFormats}
            onFocus={() => setAreHeadersExpanded(false)}
          />
          <View style={styles.footer}>
            {shortcutQuery && (
              <SavedReplySuggestions
                conversationId={conversationId}
                shortcutQuery={shortcutQuery}
                onSelect={({ body }) => replaceHtml(completeShortcutInHtml(form.getValues('html'), body))}
              />
            )}
            {Boolean(signature) && (
              <UserText size="label" color="textSecondary" numberOfLines={1}>
                {t('common.labelledValue', { label: t('email.signature'), value: signature.replace(/\n+/g, ' · ') })}
              </UserText>
            )}
            {errorText && <Banner message={errorText} />}
            {(files.length > 0 || isPicking) && (
              <DraftFileTray files={files} isPicking={isPicking} onRemove={(file) => draft.removeFiles([file])} />
            )}
          </View>
          <EmailToolbar
            conversationId={conversationId}
            text={draft.text}
            control={form.control}
            editorRef={editorRef}
            activeFormats={activeFormats}
            onPickFiles={draft.pickFiles}
            onReplaceHtml={replaceHtml}
          />
        </KeyboardAvoidingArea>
      </AttachmentProvider>
      {draft.deniedPermission && (
        <MediaPermissionSheet permission={draft.deniedPermission} onClose={draft.dismissPermission} />
      )}
      <LeaveFormGuard isActive={draft.hasUnsentMedia && !isSending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sendButton: { minHeight: MIN_TOUCH_SIZE, marginEnd: 10 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
