/** The street view page. It shows the picture or panorama that `StreetViewer` names. */
import 'pannellum';
import 'pannellum/build/pannellum.css';
import './panorama.css';

import type {
  MessageFromPanoramaPage,
  MessageToPanoramaPage,
} from '../src/components/places/streetView/messages';
import { listenToHost, sendToHost } from './bridge';

const sendMessage = sendToHost<MessageFromPanoramaPage>;

/** Horizontal fields of view that suit an upright phone, in degrees. */
const FIELD_OF_VIEW = { hfov: 60, minHfov: 25, maxHfov: 90 };

function replaceContainer(): HTMLElement {
  const container = Object.assign(document.createElement('div'), { id: 'viewer' });
  document.body.replaceChildren(container);
  return container;
}

async function showPicture(url: string): Promise<void> {
  const image = Object.assign(new Image(), { src: url, alt: '' });
  await image.decode();
  const container = replaceContainer();
  container.className = 'picture';
  container.append(image);
  container.scrollLeft = (container.scrollWidth - container.clientWidth) / 2;
}

async function showPanorama(url: string, yaw: number): Promise<void> {
  // Pannellum's own download throws an uncaught error when it fails.
  const response = await fetch(url);
  const blob = await response.blob();
  if (!response.ok || blob.type.startsWith('text/')) {
    throw new Error(`expected an image, got status ${response.status} and type "${blob.type}"`);
  }
  const viewer = pannellum.viewer(replaceContainer(), {
    type: 'equirectangular',
    panorama: URL.createObjectURL(blob),
    autoLoad: true,
    showControls: false,
    // The server's yaw is relative to the image's centre, which embedded metadata would move.
    ignoreGPanoXMP: true,
    yaw,
    ...FIELD_OF_VIEW,
  });
  await new Promise<void>((resolve, reject) => viewer.on('load', resolve).on('error', reject));
}

/** A panorama needs WebGL and a host that allows cross-origin reads; otherwise it is shown flat. */
function showStreetView({ url, isPanorama, initialYaw }: MessageToPanoramaPage): Promise<void> {
  return isPanorama
    ? showPanorama(url, initialYaw).catch(() => showPicture(url))
    : showPicture(url);
}

listenToHost<MessageToPanoramaPage>((message) =>
  showStreetView(message).then(
    () => sendMessage({ type: 'loaded' }),
    () => sendMessage({ type: 'failed' }),
  ),
);
sendMessage({ type: 'ready' });
