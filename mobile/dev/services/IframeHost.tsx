import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WebPageHostProps } from '@/services/webPage';
import { FONT_FAMILY } from '@/theme/metrics';

/** Gives a page the object that react-native-webview injects, and the app's fonts, as iOS does. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
for (const font of parent.document.fonts) if (font.family === '${FONT_FAMILY}') document.fonts.add(font);
</script>`;

export function IframeHost({
  source,
  accessibilityLabel,
  onMessage,
  style,
  ref,
}: WebPageHostProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const html = 'html' in source ? source.html : undefined;
  const bridgedHtml = useMemo(() => html?.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => iframeRef.current?.contentWindow?.postMessage(text, '*'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (html && event.source === iframeRef.current?.contentWindow) {
      onMessage?.(event.data);
    }
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={style}>
      <iframe
        ref={iframeRef}
        title={accessibilityLabel}
        src={'uri' in source ? source.uri : undefined}
        srcDoc={bridgedHtml}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}
