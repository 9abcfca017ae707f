import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import truncate from 'lodash/truncate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { MapSheetLayout } from '@/components/layout/MapSheetLayout';
import { LocationPicker } from '@/components/locations/LocationPicker';
import type { MapMarker } from '@/components/map/types';
import { TRAVEL_MODES, type TravelMode } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { useChosenCentre } from '@/hooks/useChosenCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';

import { RouteEndpoints } from './RouteEndpoints';
import { RouteOutcome } from './RouteOutcome';
import { useDirections } from './useDirections';

/** The modes, the time and both endpoints at the default text size. */
const INITIAL_CONTENT_HEIGHT = 228;
const MAX_PIN_LABEL_LENGTH = 40;

interface DirectionsViewProps {
  initialMode: TravelMode;
  to: SearchCentre;
  /** The origin when the current location is denied or unavailable. */
  near: SearchCentre | null;
}

export function DirectionsView({ initialMode, to, near }: DirectionsViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const [contentHeight, setContentHeight] = useState(INITIAL_CONTENT_HEIGHT);
  const [mode, setMode] = useState(initialMode);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const origin = useChosenCentre('current', near);
  const { centre: from, namedCentre } = origin;
  const directions = useDirections(mode, origin, to);
  const polyline = directions.route?.polyline ?? [];
  const destinationName = to.label[language];
  const markers: MapMarker[] = [
    {
      id: 'to',
      kind: 'pin',
      color: colors.danger,
      label: truncate(destinationName, { length: MAX_PIN_LABEL_LENGTH }),
      lat: to.lat,
      lon: to.lon,
    },
  ];
  if (namedCentre) {
    const { lat, lon } = namedCentre;
    markers.push({ id: 'from', kind: 'dot', color: colors.brand, lat, lon });
  }
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <MapSheetLayout
      contentHeight={contentHeight}
      map={{
        accessibilityLabel: t('places.directions.mapLabel', { name: destinationName }),
        focus: [from ?? to, to, ...polyline.map(([lat, lon]) => ({ lat, lon }))],
        lines: directions.route
          ? [{ polyline, color: colors.brand, isDotted: mode === 'walk' }]
          : [],
        markers,
        userPosition: origin.userPosition,
      }}
    >
      <BottomSheetScrollView
        // A hidden screen is laid out with a height of 0.
        onContentSizeChange={(_width, height) => setContentHeight(height || contentHeight)}
        contentContainerStyle={styles.content}
      >
        <SegmentedControl
          segments={TRAVEL_MODES.map((value) => ({
            value,
            label: t(`places.directions.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
        <RouteOutcome {...{ mode, origin, to, near, directions }} onChooseOrigin={openPicker} />
        {(from || origin.isLocating) && (
          <RouteEndpoints
            originName={namedCentre?.label[language] ?? t('common.currentLocation')}
            destinationName={destinationName}
            onChooseOrigin={openPicker}
          />
        )}
      </BottomSheetScrollView>
      {isPickerOpen && (
        <LocationPicker
          title={t('places.directions.chooseOrigin')}
          scope="hongKong"
          hasCurrentLocation={origin.canUseLocation}
          onSelect={origin.setChoice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
