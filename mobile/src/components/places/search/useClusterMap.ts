import minBy from 'lodash/minBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapMarker, MapViewProps } from '@/components/map/types';
import { formatCoordinate, getDistanceM } from '@/core/geo';
import {
  createCameraGrid,
  createCircleGrid,
  getCircleCorners,
  mergeOverlappingClusters,
  type Camera,
} from '@/core/places/clusterGrid';
import { getPlaceName, type PlaceCluster, type PlaceFilter } from '@/core/places/types';
import { useLanguage } from '@/hooks/useLanguage';
import { getQueryFailure, type RequestFailure } from '@/query/failure';
import { usePlaceClusters } from '@/query/places';
import { useColors } from '@/theme/theme';

/** The map fits a focus no closer than about this zoom, so a cluster there cannot be split. */
const MAX_SPLIT_ZOOM = 16;
const CENTRE_MARKER_ID = 'centre';

interface ClusterMap {
  mapProps: Pick<MapViewProps, 'focus' | 'markers' | 'circle' | 'onMarkerPress' | 'onCameraChange'>;
  selection: PlaceCluster | null;
  clearSelection: () => void;
  failure: RequestFailure | null;
  reloadClusters: () => void;
}

/** The result of the rider's taps, valid only for the filter of `filterKey`. */
interface TapState {
  filterKey: string;
  zoomTarget?: PlaceCluster & { cellSizeM: number };
  selection?: PlaceCluster;
}

function getMarkerId({ place, lat, lon }: PlaceCluster): string {
  return place?.id ?? formatCoordinate({ lat, lon });
}

/** A tap zooms into a cluster. It selects a single place, or a cluster that cannot be split. */
export function useClusterMap(filter: PlaceFilter, hasCentreMarker: boolean): ClusterMap {
  const colors = useColors();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const [camera, setCamera] = useState<Camera | null>(null);
  const filterKey = JSON.stringify(filter);
  const [latestTapState, setTapState] = useState<TapState>({ filterKey });
  const tapState = latestTapState.filterKey === filterKey ? latestTapState : { filterKey };
  const { zoomTarget, selection } = tapState;
  const grid = camera
    ? createCameraGrid(camera, Math.max(width, height))
    : createCircleGrid(filter.radiusM);
  const query = usePlaceClusters(filter, grid);
  const { cellSizeM } = grid;
  const clusters = useMemo(
    () => mergeOverlappingClusters(query.data ?? [], cellSizeM),
    [query.data, cellSizeM],
  );

  /** The centre's marker has no action, so it passes a tap on to a cluster that covers it. */
  function findTappedCluster(markerId: string): PlaceCluster | undefined {
    if (markerId !== CENTRE_MARKER_ID) {
      return clusters.find((cluster) => getMarkerId(cluster) === markerId);
    }
    const nearest = minBy(clusters, (cluster) => getDistanceM(filter, cluster));
    return nearest && getDistanceM(filter, nearest) < cellSizeM / 2 ? nearest : undefined;
  }

  function handleMarkerPress(markerId: string): void {
    const cluster = findTappedCluster(markerId);
    if (!cluster) {
      return;
    }
    const isZoomedIn =
      (camera?.zoom ?? 0) >= MAX_SPLIT_ZOOM ||
      (zoomTarget && getMarkerId(zoomTarget) === getMarkerId(cluster));
    if (cluster.place || isZoomedIn) {
      setTapState({ ...tapState, selection: cluster });
    } else {
      setTapState({ filterKey, zoomTarget: { ...cluster, cellSizeM } });
    }
  }

  function createMarker(cluster: PlaceCluster): MapMarker {
    const { lat, lon, count, place } = cluster;
    const category = place?.category ?? filter.category;
    const unselectedKind = place ? 'dot' : 'cluster';
    return {
      id: getMarkerId(cluster),
      lat,
      lon,
      kind: cluster === selection ? 'pin' : unselectedKind,
      color: category ? colors.category[category] : colors.brand,
      label: place ? getPlaceName(place)[language] : String(count),
    };
  }

  // The selection keeps its pin when a zoom regroups the clusters.
  const markers = uniqBy(selection ? [selection, ...clusters] : clusters, getMarkerId).map(
    createMarker,
  );
  const centre = { lat: filter.lat, lon: filter.lon };
  if (hasCentreMarker) {
    markers.push({ id: CENTRE_MARKER_ID, kind: 'stop', color: colors.danger, ...centre });
  }

  return {
    mapProps: {
      focus: zoomTarget
        ? getCircleCorners(zoomTarget, zoomTarget.cellSizeM / 2)
        : getCircleCorners(filter, filter.radiusM),
      circle: { centre, radiusM: filter.radiusM },
      markers,
      onMarkerPress: handleMarkerPress,
      onCameraChange: setCamera,
    },
    selection: selection ?? null,
    clearSelection: () => setTapState({ filterKey, zoomTarget }),
    failure: getQueryFailure(query),
    reloadClusters: () => void query.refetch(),
  };
}
