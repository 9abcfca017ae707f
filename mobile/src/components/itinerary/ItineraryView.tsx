import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { MapSheetLayout } from '@/components/layout/MapSheetLayout';
import type { MapHandle } from '@/components/map/types';
import type { Journey } from '@/core/journey';
import type { Itinerary } from '@/core/planner/types';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useLanguage } from '@/hooks/useLanguage';
import { openPlacesNear } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';

import { ItineraryHeader } from './ItineraryHeader';
import { createItineraryMap, DESTINATION_MARKER_ID } from './itineraryMap';
import { createItineraryMessage } from './itineraryMessage';
import { ItinerarySteps } from './ItinerarySteps';
import { useItineraryShare } from './useItineraryShare';

interface ItineraryViewProps {
  journey: Journey;
  itinerary: Itinerary;
}

export function ItineraryView({ journey, itinerary }: ItineraryViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { position } = useCurrentLocation();
  const mapRef = useRef<MapHandle>(null);
  const share = useItineraryShare(createItineraryMessage(t, journey, itinerary, language), mapRef);
  const mapContent = useMemo(
    () => createItineraryMap(journey, itinerary, colors, language),
    [colors, itinerary, journey, language],
  );

  return (
    <>
      <MapSheetLayout
        map={{
          ...mapContent,
          ref: mapRef,
          accessibilityLabel: t('plan.itinerary.mapLabel', {
            from: journey.from.label[language],
            to: journey.to.label[language],
          }),
          userPosition: position,
          onMarkerPress: (id) => id === DESTINATION_MARKER_ID && openPlacesNear(journey.to),
        }}
      >
        <ItineraryHeader
          itinerary={itinerary}
          isPreparingShare={share.isPreparing}
          onShare={share.shareItinerary}
        />
        <BottomSheetScrollView contentContainerStyle={styles.steps}>
          <ItinerarySteps journey={journey} itinerary={itinerary} />
          <AppText variant="secondary">{t('plan.itinerary.estimates')}</AppText>
          <PillButton
            variant="text"
            icon="image-outline"
            label={t('plan.itinerary.shareImage')}
            isDisabled={share.isPreparing}
            onPress={share.shareImage}
          />
        </BottomSheetScrollView>
      </MapSheetLayout>
      {share.card}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { padding: 16 },
});
