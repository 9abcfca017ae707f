import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPageHostProps } from '../webPage';

/**
 * The origin of a bundled page; nothing is requested from it. Without one, a page cannot start
 * workers from blobs, and Android truncates it to the length of a URL.
 */
const BUNDLED_PAGE_URL = 'http://localhost/';

export function WebViewHost({
  source,
  accessibilityLabel,
  onMessage,
  onLoadError,
  style,
  ref,
}: WebPageHostProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);
  const isBundled = 'html' in source;
  // A web view whose process was killed cannot reload, so a new one replaces it.
  const restartWebView = (): void => setRestartCount(restartCount + 1);

  useImperativeHandle(ref, () => ({
    // The library's postMessage targets `document` on Android but `window` on iOS.
    postMessage: (text) =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(text)} })); true;`,
      ),
  }));

  return (
    <View accessible={isBundled} role="img" aria-label={accessibilityLabel} style={style}>
      <WebView
        key={restartCount}
        ref={webViewRef}
        source={isBundled ? { html: source.html, baseUrl: BUNDLED_PAGE_URL } : source}
        // The library hands any address outside this list to another app.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) =>
          url === 'about:blank' || (isBundled ? url === BUNDLED_PAGE_URL : url.startsWith('https:'))
        }
        onMessage={isBundled ? ({ nativeEvent }) => onMessage?.(nativeEvent.data) : undefined}
        onError={onLoadError}
        onHttpError={onLoadError}
        onContentProcessDidTerminate={restartWebView}
        onRenderProcessGone={restartWebView}
        setSupportMultipleWindows={false}
        scrollEnabled={!isBundled}
        nestedScrollEnabled
        bounces={false}
        overScrollMode="never"
        textZoom={100}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The default is white, which would flash in the dark theme while the page loads.
  webView: { backgroundColor: 'transparent' },
});
