import type { Ref } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import type { Coordinate, Polyline } from '@/core/geo';

export interface MapLine {
  polyline: Polyline;
  color: string;
  isDotted?: boolean;
}

export interface MapMarker extends Coordinate {
  id: string;
  /** `stop`: a small ring on a line. `dot`: a filled circle. `pin`: a teardrop. `cluster`: a count. */
  kind: 'stop' | 'dot' | 'pin' | 'cluster';
  color: string;
  /** Plain text beside the marker, or inside a cluster. */
  label?: string;
}

export interface MapHandle {
  /** Resolves to the map as a PNG data URL. */
  captureImage(): Promise<string>;
}

export interface MapViewProps {
  /** What the map shows, for screen readers. */
  accessibilityLabel: string;
  /** The camera fits these points, and moves again only when their bounding box changes. */
  focus: Coordinate[];
  lines?: MapLine[];
  markers?: MapMarker[];
  circle?: { centre: Coordinate; radiusM: number };
  userPosition?: Coordinate | null;
  /** Heights covered by controls and sheets. The camera fits `focus` between them. */
  insets?: { top: number; bottom: number };
  /** The height that a sheet covers now, if that differs from `insets.bottom`. */
  attributionInset?: DimensionValue;
  /** False for a preview that must not take gestures from its scroll view. */
  isInteractive?: boolean;
  onMarkerPress?: (markerId: string) => void;
  /** Called when the camera stops moving. */
  onCameraChange?: (camera: { centre: Coordinate; zoom: number }) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
}
