import { fromByteArray } from 'base64-js';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { getPatternPolyline } from '@/core/timetable/shapes';
import { useTimetable } from '@/hooks/useTimetable';
import { useServices } from '@/services/ServicesContext';
import type { WebPageHandle } from '@/services/webPage';

import type { MapScene, MessageFromPage, MessageToPage } from './messages';
import type { MapViewProps } from './types';

const CAPTURE_TIMEOUT_MS = 15_000;

interface MapPage {
  pageRef: RefObject<WebPageHandle | null>;
  status: 'drawing' | 'drawn' | 'unsupported';
  handleMessage: (text: string) => void;
  captureImage: () => Promise<string>;
}

/** The app's side of the protocol in `messages.ts`. */
export function useMapPage(
  scene: MapScene,
  { onMarkerPress, onCameraChange }: MapViewProps,
): MapPage {
  const { t } = useTranslation();
  const { mapArchive } = useServices();
  const timetable = useTimetable();
  const pageRef = useRef<WebPageHandle>(null);
  const pendingCaptures = useRef<((dataUrl: string) => void)[]>([]);
  const [isUnsupported, setIsUnsupported] = useState(false);
  const [drawnSceneText, setDrawnSceneText] = useState('');

  // The scene is compared as text, so callers need not memoise `lines` and `markers`.
  const sceneText = JSON.stringify({ type: 'scene', scene } satisfies MessageToPage);
  useEffect(() => pageRef.current?.postMessage(sceneText), [sceneText]);

  function sendMessage(message: MessageToPage): void {
    pageRef.current?.postMessage(JSON.stringify(message));
  }

  function requestImage(): void {
    sendMessage({ type: 'capture', attribution: t('map.attribution') });
  }

  function restorePage(): void {
    pageRef.current?.postMessage(sceneText);
    if (!mapArchive) {
      const patterns = timetable.routes.flatMap((route) => route.patterns.slice(0, 1));
      const polylines = patterns.map((pattern) => getPatternPolyline(timetable, pattern));
      sendMessage({ type: 'network', polylines });
    }
    if (pendingCaptures.current.length > 0) {
      requestImage();
    }
  }

  async function sendRange(requestId: number, offset: number, length: number): Promise<void> {
    // The page reports a failed read, and draws the rest of the map.
    const bytes = await mapArchive?.readRange(offset, length).catch(() => undefined);
    sendMessage({ type: 'range', requestId, base64: bytes ? fromByteArray(bytes) : null });
  }

  function handleMessage(text: string): void {
    const message: MessageFromPage = JSON.parse(text);
    switch (message.type) {
      case 'ready':
        return restorePage();
      case 'idle':
        return setDrawnSceneText(sceneText);
      case 'unsupported':
        return setIsUnsupported(true);
      case 'readRange':
        return void sendRange(message.requestId, message.offset, message.length);
      case 'markerPress':
        return onMarkerPress?.(message.markerId);
      case 'cameraChange':
        return onCameraChange?.({ centre: message.centre, zoom: message.zoom });
      case 'image':
        return pendingCaptures.current.splice(0).forEach((resolve) => resolve(message.dataUrl));
    }
  }

  function captureImage(): Promise<string> {
    if (isUnsupported) {
      return Promise.reject(new Error('the map cannot be captured without WebGL'));
    }
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`the map page sent no image within ${CAPTURE_TIMEOUT_MS} ms`)),
        CAPTURE_TIMEOUT_MS,
      );
      pendingCaptures.current.push((dataUrl) => {
        clearTimeout(timeout);
        resolve(dataUrl);
      });
      requestImage();
    });
  }

  const drawingStatus = drawnSceneText === sceneText ? 'drawn' : 'drawing';
  const status = isUnsupported ? 'unsupported' : drawingStatus;
  return { pageRef, status, handleMessage, captureImage };
}
