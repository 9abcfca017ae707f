import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { MapBottomSheet } from '@/components/layout/MapBottomSheet';
import { MapView } from '@/components/map/MapView';
import type { PlaceFilter } from '@/core/places/types';
import type { ChosenCentre } from '@/hooks/useChosenCentre';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { formatDistance } from '@/translations/format';

import { FailureNotice } from '../FailureNotice';
import { MarkerPlaces } from './MarkerPlaces';
import { PlaceList } from './PlaceList';
import { useClusterMap } from './useClusterMap';

/** Shows the controls, or the heading and one row of a selection. */
const SHORT_SHEET_HEIGHT = 156;
/** Also shows the first results, on a screen with room for both them and the circle. */
const TALL_SHEET_HEIGHT = 210;
/** With the map's own margin, keeps the circle below the chips. */
const TOP_INSET = 16;
/** A drag this far sideways belongs to the slider, not to the sheet. */
const DRAG_THRESHOLD: [number, number] = [-6, 6];

interface PlacesMapProps {
  filter: PlaceFilter;
  search: PlaceSearch;
  chosenCentre: ChosenCentre;
  /** Floats over the top of the map. */
  chips: ReactNode;
  controls: ReactElement;
  footer: ReactElement;
}

/** Every match as clusters inside the search circle, with the list in a bottom sheet. */
export function PlacesMap({
  filter,
  search,
  chosenCentre: { namedCentre, userPosition },
  chips,
  controls,
  footer,
}: PlacesMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = useClusterMap(filter, namedCentre !== null);
  const sheetHeight = useIsShortScreen() ? SHORT_SHEET_HEIGHT : TALL_SHEET_HEIGHT;
  const snapHeights = [sheetHeight, '70%', '100%'] satisfies DimensionValue[];
  const needsTallSheet = search.totalCount === 0 || (map.selection?.count ?? 0) > 1;
  const requestedSnapIndex = needsTallSheet ? 1 : 0;
  const [snapIndex, setSnapIndex] = useState(requestedSnapIndex);

  useHardwareBack(map.selection && map.clearSelection);

  return (
    <View style={styles.container}>
      <MapView
        {...map.mapProps}
        userPosition={userPosition}
        accessibilityLabel={t('places.results.mapLabel', {
          radius: formatDistance(t, filter.radiusM),
        })}
        insets={{ top: TOP_INSET, bottom: sheetHeight }}
        attributionInset={snapHeights[snapIndex]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        {chips}
        {map.failure && (
          <FailureNotice failure={map.failure} onRetry={map.reloadClusters} style={styles.notice} />
        )}
      </View>
      <MapBottomSheet
        index={requestedSnapIndex}
        snapPoints={snapHeights}
        onChange={setSnapIndex}
        activeOffsetY={DRAG_THRESHOLD}
        failOffsetX={DRAG_THRESHOLD}
        backgroundStyle={styles.sheet}
      >
        {map.selection ? (
          <MarkerPlaces
            filter={filter}
            cluster={map.selection}
            near={namedCentre}
            onClose={map.clearSelection}
          />
        ) : (
          <PlaceList
            ListComponent={BottomSheetFlatList}
            places={search.places}
            near={namedCentre}
            header={controls}
            footer={footer}
            onEndReached={search.loadNextPage}
          />
        )}
      </MapBottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  overlay: { gap: 4, paddingTop: 8, pointerEvents: 'box-none' },
  notice: { marginHorizontal: metrics.margin },
  sheet: { backgroundColor: colors.background },
}));
