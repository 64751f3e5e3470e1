import { convertTextToHtml } from '@dostika/domain/emailHtml';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { useTheme } from '../../src/theme/useTheme';

const COMMANDS_BY_FORMAT = {
  bold: 'bold',
  italic: 'italic',
  unorderedList: 'insertUnorderedList',
  orderedList: 'insertOrderedList',
};
const STYLE = {
  flex: 1,
  padding: 16,
  outline: 0,
  overflowY: 'auto',
  unicodeBidi: 'plaintext',
  font: '16px/1.45 system-ui, sans-serif',
};

/** The editable element that the phone's editor has inside its WebView. */
export default function PreviewRichTextEditor({ ref, label, initialHtml, onChangeHtml, onChangeFormats, onFocus }) {
  const { colors } = useTheme();
  const elementRef = useRef(null);

  useEffect(() => {
    elementRef.current.innerHTML = initialHtml;
  }, [initialHtml]);

  function reportChange() {
    onChangeHtml(elementRef.current.innerHTML);
    onChangeFormats(
      Object.keys(COMMANDS_BY_FORMAT).filter((format) => document.queryCommandState(COMMANDS_BY_FORMAT[format])),
    );
  }

  function runCommand(command, value) {
    elementRef.current.focus();
    document.execCommand(command, false, value);
    reportChange();
  }

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => runCommand(COMMANDS_BY_FORMAT[format]),
    insertLink: ({ text, url }) =>
      runCommand('insertHTML', `<a href="${convertTextToHtml(url)}">${convertTextToHtml(text || url)}</a>`),
    insertHtml: (html) => runCommand('insertHTML', html),
    dismissKeyboard: () => document.activeElement.blur(),
  }));

  return (
    <>
      <style>{`[contenteditable]:empty::before { content: attr(aria-label); color: ${colors.textSecondary}; }`}</style>
      <div
        ref={elementRef}
        contentEditable
        role="textbox"
        aria-label={label}

        style={{ ...STYLE, color: colors.textPrimary }}
        onFocus={onFocus}
        onInput={reportChange}
      />
    </>
  );
}
