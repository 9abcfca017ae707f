/** The JSON messages between `MapView` and its page (map/mapPage.ts). */
import type { Coordinate, Polyline } from '@/core/geo';
import type { Language } from '@/core/language';
import type { Colors } from '@/theme/colors';

import type { MapLine, MapMarker } from './types';

/** Everything that the page draws. */
export interface MapScene {
  colors: Colors['map'];
  language: Language;
  /** Without the archive, the page draws the transit network in place of streets. */
  hasArchive: boolean;
  isMotionReduced: boolean;
  /** What the camera fits; null shows Hong Kong. */
  focusBounds: [west: number, south: number, east: number, north: number] | null;
  insets: { top: number; bottom: number };
  lines: MapLine[];
  markers: MapMarker[];
  circle: { centre: Coordinate; radiusM: number } | null;
  userPosition: Coordinate | null;
}

export type MessageToPage =
  | { type: 'scene'; scene: MapScene }
  /** `base64` is null when the archive could not be read. */
  | { type: 'range'; requestId: number; base64: string | null }
  | { type: 'network'; polylines: Polyline[] }
  | { type: 'capture'; attribution: string };

export type MessageFromPage =
  /** The page has started, or restarted, and has no scene. */
  | { type: 'ready' }
  /** The latest scene is fully drawn. */
  | { type: 'idle' }
  /** The web view has no WebGL. */
  | { type: 'unsupported' }
  | { type: 'readRange'; requestId: number; offset: number; length: number }
  | { type: 'markerPress'; markerId: string }
  | { type: 'cameraChange'; centre: Coordinate; zoom: number }
  | { type: 'image'; dataUrl: string };
