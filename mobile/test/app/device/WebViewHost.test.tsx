import { runInNewContext } from 'node:vm';

import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { WebViewProps } from 'react-native-webview';

import { WebViewHost } from '@/services/device/WebViewHost';
import type { WebPageHandle, WebPageHostProps } from '@/services/webPage';

const mockWebViews: { props: WebViewProps; injectJavaScript: jest.Mock }[] = [];

jest.mock('react-native-webview', () => ({
  WebView: class extends jest.requireActual('react').Component {
    injectJavaScript = jest.fn();
    componentDidMount() {
      mockWebViews.push(this as never);
    }
    render() {
      return null;
    }
  },
}));

const REMOTE_SOURCE = { uri: 'https://example.com/view' };

function renderHost(props: Partial<WebPageHostProps> = {}) {
  mockWebViews.length = 0;
  const ref = createRef<WebPageHandle>();
  render(<WebViewHost ref={ref} source={{ html: '<p>' }} accessibilityLabel="Map" {...props} />);
  return { host: ref.current!, webView: mockWebViews[0] };
}

test('a message reaches the page unchanged, whatever characters it has', () => {
  const { host, webView } = renderHost();
  const text = JSON.stringify({ label: `'"); alert(1); </script> \\ \n \u2028 \${x} 旺角` });
  const dispatchEvent = jest.fn();

  host.postMessage(text);
  runInNewContext(webView.injectJavaScript.mock.lastCall[0], {
    window: { dispatchEvent },
    MessageEvent: jest.fn((type, { data }) => ({ type, data })),
  });

  expect(dispatchEvent).toHaveBeenCalledWith({ type: 'message', data: text });
});

test('a message from the page reaches the app', () => {
  const onMessage = jest.fn();
  const { webView } = renderHost({ onMessage });

  webView.props.onMessage!({ nativeEvent: { data: '{"type":"ready"}' } } as never);

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'] as const)(
  'after %s, messages go to a new web view',
  (eventName) => {
    const { host, webView } = renderHost();

    act(() => webView.props[eventName]!({} as never));
    host.postMessage('{}');

    expect(mockWebViews[1].injectJavaScript).toHaveBeenCalled();
  },
);

test('a bundled page loads at its own origin and cannot navigate away', () => {
  const { source, onShouldStartLoadWithRequest } = renderHost().webView.props;
  const canLoad = (url?: string) => onShouldStartLoadWithRequest!({ url } as never);

  expect(canLoad((source as { baseUrl: string }).baseUrl)).toBe(true);
  expect(canLoad(REMOTE_SOURCE.uri)).toBe(false);
});

test('a remote page has no bridge', () => {
  const { webView } = renderHost({ source: REMOTE_SOURCE, onMessage: jest.fn() });

  expect(webView.props.onMessage).toBeUndefined();
});

test('a remote page can navigate only to https addresses', () => {
  const { onShouldStartLoadWithRequest } = renderHost({ source: REMOTE_SOURCE }).webView.props;
  const urls = [REMOTE_SOURCE.uri, 'intent://open', 'file:///data/feed.sqlite'];

  const allowedUrls = urls.filter((url) => onShouldStartLoadWithRequest!({ url } as never));

  expect(allowedUrls).toEqual([REMOTE_SOURCE.uri]);
});
