import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/map/MapView';
import { isInHongKong, type Coordinate } from '@/core/geo';
import { getCircleCorners } from '@/core/places/clusterGrid';
import { getPlaceName, type Place } from '@/core/places/types';
import { useLanguage } from '@/hooks/useLanguage';
import { metrics } from '@/theme/metrics';
import { useColors } from '@/theme/theme';

/** Outside Hong Kong the map has only coastlines, so it shows the region. */
const ABROAD_VIEW_RADIUS_M = 400_000;

interface PlaceMapPreviewProps {
  place: Place;
  userPosition: Coordinate | null;
  height: number;
}

/** The cover of a place that has no photo. */
export function PlaceMapPreview({ place, userPosition, height }: PlaceMapPreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const name = getPlaceName(place)[useLanguage()];
  const { id, lat, lon, category } = place;
  return (
    <MapView
      isInteractive={false}
      accessibilityLabel={t('places.detail.mapLabel', { name })}
      focus={isInHongKong(place) ? [place] : getCircleCorners(place, ABROAD_VIEW_RADIUS_M)}
      markers={[{ id, lat, lon, kind: 'pin', color: colors.category[category] }]}
      userPosition={userPosition}
      insets={{ top: insets.top + 24, bottom: metrics.sheetRadius }}
      style={{ height }}
    />
  );
}
