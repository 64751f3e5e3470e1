import { useImperativeHandle, useMemo, useRef } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import { useTheme } from '../theme/useTheme';

/**
 * An HTML editor that fills its parent. Its `ref` has `toggleFormat(format)`, `insertLink({ text, url })`,
 * `insertHtml(html)` and `dismissKeyboard()`. A format is `bold`, `italic`, `unorderedList` or `orderedList`.
 */
export default function RichTextEditor({
  ref,
  label,
  initialHtml,
  shouldAutoFocus,
  onChangeHtml,
  onChangeFormats,
  onFocus,
}) {
  const { colors, direction } = useTheme();
  const editorRef = useRef(null);
  const editorStyle = useMemo(
    () => ({
      backgroundColor: colors.background,
      color: colors.textPrimary,
      caretColor: colors.primary,
      placeholderColor: colors.textSecondary,
      contentCSSText: `direction: ${direction}; padding: 16px; font: 16px/1.45 system-ui, sans-serif;`,
      cssText: `a { color: ${colors.accentText}; } div, li { unicode-bidi: plaintext; }`,
    }),
    [colors, direction],
  );

  useImperativeHandle(ref, () => ({
    toggleFormat(format) {
      editorRef.current.showAndroidKeyboard();
      editorRef.current.sendAction(format, 'result');
    },
    insertLink: ({ text, url }) => editorRef.current.insertLink(text, url),
    insertHtml: (html) => editorRef.current.insertHTML(html),
    // React Native's Keyboard.dismiss does not reach the focus inside a WebView.
    dismissKeyboard: () => editorRef.current.dismissKeyboard(),
  }));

  return (
    <RichEditor
      ref={editorRef}
      autoCorrect
      pasteAsPlainText
      aria-label={label}
      autoCapitalize="sentences"
      editorStyle={editorStyle}
      initialContentHTML={initialHtml}
      initialFocus={shouldAutoFocus}
      placeholder={label}
      useContainer={false}
      editorInitializedCallback={() => editorRef.current.registerToolbar(onChangeFormats)}
      onChange={onChangeHtml}
      onFocus={onFocus}
    />
  );
}
