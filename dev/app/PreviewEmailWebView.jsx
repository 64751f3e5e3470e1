const STYLE = { flex: 1, border: 0 };

/** The browser has no WebView. A sandboxed frame also runs no script. */
export default function PreviewEmailWebView({ html, label }) {
  return <iframe sandbox="" srcDoc={html} title={label} style={STYLE} />;
}
