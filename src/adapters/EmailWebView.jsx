import { WebView } from 'react-native-webview';

const LINK_PATTERN = /^(https?|mailto|tel):/i;
// The library hands a URL outside this list to the system unchecked, so every URL must reach handleNavigation.
const ALL_ORIGINS = ['*'];

/** Shows an HTML document without scripts, storage or navigation. A tapped link goes to `onOpenUrl`. */
export default function EmailWebView({ html, label, onOpenUrl }) {
  function handleNavigation({ url }) {
    if (LINK_PATTERN.test(url)) {
      onOpenUrl(url);
    }
    return url === 'about:blank';
  }

  return (
    <WebView
      incognito
      aria-label={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
    />
  );
}
