import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapScene, MessageFromPage, MessageToPage } from '@/components/map/messages';
import type { WebPageHostProps } from '@/services/webPage';

const FAKE_MAP_IMAGE = 'data:image/png;base64,bWFw';

/** Stands in for web views. It answers as the map page does, and records the latest page. */
export class FakeWebPages {
  scene: MapScene | undefined;
  latestProps: WebPageHostProps | undefined;
  readonly messages: MessageToPage[] = [];

  readonly Host = (props: WebPageHostProps) => <FakeWebPage pages={this} {...props} />;

  sendToApp(message: MessageFromPage): void {
    this.latestProps?.onMessage?.(JSON.stringify(message));
  }

  register(props: WebPageHostProps): void {
    this.latestProps = props;
  }

  receive(message: MessageToPage): void {
    this.messages.push(message);
    if (message.type === 'scene') {
      this.scene = message.scene;
    } else if (message.type === 'capture') {
      this.sendToApp({ type: 'image', dataUrl: FAKE_MAP_IMAGE });
    }
  }
}

function FakeWebPage({ pages, ref, ...props }: WebPageHostProps & { pages: FakeWebPages }) {
  useImperativeHandle(ref, () => ({ postMessage: (text) => pages.receive(JSON.parse(text)) }));
  useEffect(() => pages.register(props));
  useEffect(() => pages.sendToApp({ type: 'ready' }), [pages]);
  return <View aria-label={props.accessibilityLabel} />;
}
