import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { MapSheetLayout } from '@/components/layout/MapSheetLayout';
import type { MapHandle } from '@/components/map/types';
import { DurationText } from '@/components/plan/DurationText';
import { formatItinerarySummary } from '@/components/plan/legText';
import type { Journey } from '@/core/journey';
import type { Itinerary } from '@/core/planner/types';
import { formatClockTime } from '@/core/time';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useLanguage } from '@/hooks/useLanguage';
import { openPlacesNear } from '@/navigation/navigate';
import { createThemedStyles, useColors } from '@/theme/theme';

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
  const styles = useStyles();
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
        <View style={styles.header}>
          <View style={styles.summary}>
            <View style={styles.times}>
              <DurationText minutes={itinerary.durationMin} />
              <AppText variant="row" maxFontSizeMultiplier={1.5}>
                {formatClockTime(itinerary.startMs)} – {formatClockTime(itinerary.endMs)}
              </AppText>
            </View>
            <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
              {formatItinerarySummary(t, itinerary)}
            </AppText>
          </View>
          <PillButton
            icon="share-outline"
            label={t('common.share')}
            isLoading={share.isPreparing}
            onPress={share.shareItinerary}
          />
        </View>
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

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: { flex: 1, gap: 2 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  steps: { padding: 16 },
}));
