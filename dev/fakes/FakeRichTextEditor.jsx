import { useImperativeHandle, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

const TAGS_BY_FORMAT = { bold: 'b', italic: 'i', unorderedList: 'ul', orderedList: 'ol' };

/** Edits the HTML source. A format applies to all of it, and an insertion is appended. */
export default function FakeRichTextEditor({ ref, label, initialHtml, onChangeHtml, onFocus }) {
  const [html, setHtml] = useState(initialHtml);

  function changeHtml(nextHtml) {
    setHtml(nextHtml);
    onChangeHtml(nextHtml);
  }

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => changeHtml(`<${TAGS_BY_FORMAT[format]}>${html}</${TAGS_BY_FORMAT[format]}>`),
    insertLink: ({ text, url }) => changeHtml(`${html}<a href="${url}">${text || url}</a>`),
    insertHtml: (insertedHtml) => changeHtml(`${html}${insertedHtml}`),
    dismissKeyboard: () => Keyboard.dismiss(),
  }));

  return <TextInput multiline aria-label={label} value={html} onChangeText={changeHtml} onFocus={onFocus} />;
}
