import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { isRideLeg, type Journey } from '@/core/journey';
import type { Itinerary } from '@/core/planner/types';
import { useLanguage } from '@/hooks/useLanguage';
import { openPlacesNear } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';

import { RideStep } from './RideStep';
import { TimelineStep } from './TimelineStep';
import { WalkStep } from './WalkStep';

interface ItineraryStepsProps {
  journey: Journey;
  itinerary: Itinerary;
}

export function ItinerarySteps({ journey, itinerary }: ItineraryStepsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();

  return (
    <>
      {itinerary.legs.map((leg, index) =>
        isRideLeg(leg) ? (
          <RideStep key={index} leg={leg} liveStatus={null} />
        ) : (
          <WalkStep key={index} leg={leg} journey={journey} />
        ),
      )}
      <TimelineStep timeMs={itinerary.endMs} color={colors.danger} line="none">
        <AppText variant="row">{journey.to.label[language]}</AppText>
        <PillButton
          variant="tonal"
          icon="compass-outline"
          label={t('plan.itinerary.placesNearby')}
          onPress={() => openPlacesNear(journey.to)}
          style={styles.placesButton}
        />
      </TimelineStep>
    </>
  );
}

const styles = StyleSheet.create({
  placesButton: { alignSelf: 'flex-start', marginTop: 6 },
});
