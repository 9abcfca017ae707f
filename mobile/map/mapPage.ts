/** The map page. It draws the scenes that `MapView` sends, and reports taps and camera moves. */
import './map.css';

import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapScene, MessageFromPage, MessageToPage } from '../src/components/map/messages';
import { listenToHost, sendToHost } from './bridge';
import { fitCamera, isCameraInHongKong } from './camera';
import { captureScene } from './capture';
import { createMap } from './createMap';
import { findTappedMarkerId } from './markerTaps';
import { receiveRange, registerProtocols } from './sources';
import { buildStyle, type Backdrop } from './style';

const sendMessage = sendToHost<MessageFromPage>;

const backdrop: Backdrop = { isWorldShown: false, network: [] };
let scene: MapScene | null = null;
/** Once the rider has moved the map, only a new focus moves it again. */
let isCameraMovedByRider = false;
let isStyleLoaded = false;

function drawScene(map: MapLibreMap): void {
  if (scene && isStyleLoaded) {
    backdrop.isWorldShown ||= !scene.hasArchive || !isCameraInHongKong(map);
    map.setStyle(buildStyle(scene, backdrop));
    // An unchanged style would not be followed by `idle`.
    map.triggerRepaint();
  }
}

function showScene(map: MapLibreMap, newScene: MapScene): void {
  const isFirstScene = scene === null;
  const hasNewFocus = String(scene?.focusBounds) !== String(newScene.focusBounds);
  const hasNewInsets = JSON.stringify(scene?.insets) !== JSON.stringify(newScene.insets);
  scene = newScene;
  if (hasNewFocus || (hasNewInsets && !isCameraMovedByRider)) {
    isCameraMovedByRider = false;
    fitCamera(map, scene, !isFirstScene);
  }
  drawScene(map);
}

async function handleMessage(map: MapLibreMap, message: MessageToPage): Promise<void> {
  switch (message.type) {
    case 'scene':
      return showScene(map, message.scene);
    case 'range':
      return receiveRange(message.requestId, message.base64);
    case 'network':
      backdrop.network = message.polylines;
      return drawScene(map);
    case 'capture':
      if (scene) {
        sendMessage({
          type: 'image',
          dataUrl: await captureScene(scene, backdrop, message.attribution),
        });
      }
  }
}

function listenToMap(map: MapLibreMap): void {
  map.on('style.load', () => {
    isStyleLoaded = true;
    drawScene(map);
  });
  map.on('idle', () => scene && sendMessage({ type: 'idle' }));
  map.on('resize', () => scene && !isCameraMovedByRider && fitCamera(map, scene, false));
  map.on('movestart', ({ originalEvent }) => (isCameraMovedByRider ||= Boolean(originalEvent)));
  map.on('move', () => !backdrop.isWorldShown && !isCameraInHongKong(map) && drawScene(map));
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter().wrap();
    sendMessage({ type: 'cameraChange', centre: { lat, lon: lng }, zoom: map.getZoom() });
  });
  map.on('click', ({ point }) => {
    const markerId = findTappedMarkerId(map, point);
    if (markerId !== undefined) {
      sendMessage({ type: 'markerPress', markerId });
    }
  });
}

function startPage(): void {
  registerProtocols();
  const container = document.body.appendChild(document.createElement('div'));
  container.style.height = '100%';
  let map: MapLibreMap;
  try {
    map = createMap({ container, style: { version: 8, sources: {}, layers: [] } });
  } catch {
    sendMessage({ type: 'unsupported' });
    return;
  }
  listenToMap(map);
  listenToHost<MessageToPage>((message) => void handleMessage(map, message));
  sendMessage({ type: 'ready' });
}

startPage();
