/** A bundled page's side of the `WebPageHost` bridge. Messages are JSON. */

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

export function sendToHost<Message>(message: Message): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToHost<Message>(onMessage: (message: Message) => void): void {
  window.addEventListener('message', (event: MessageEvent<string>) =>
    onMessage(JSON.parse(event.data)),
  );
}
