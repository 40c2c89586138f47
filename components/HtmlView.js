import { WebView } from 'react-native-webview';

/** Shows a static HTML document, with pinch zoom and without scripts or navigation. */
export function HtmlView({ html, accessibilityLabel, style }) {
  return (
    <WebView
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      accessibilityLabel={accessibilityLabel}
      style={style}
    />
  );
}
