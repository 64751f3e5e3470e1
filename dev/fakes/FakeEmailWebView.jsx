import { Text } from 'react-native';

/** Shows the document's source, for tests to read. */
export default function FakeEmailWebView({ html, label }) {
  return <Text aria-label={label}>{html}</Text>;
}
