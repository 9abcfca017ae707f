import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { isRideLeg, type Journey } from '@/core/journey';
import type { Itinerary, RideLeg } from '@/core/planner/types';
import { MS_PER_MINUTE } from '@/core/time';
import { useRideBoards } from '@/hooks/useRideBoards';
import { useLanguage } from '@/hooks/useLanguage';
import { useNowMs } from '@/hooks/useNowMs';
import { openPlacesNear } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';

import { RideLiveStatus } from './RideLiveStatus';
import { RideStep } from './RideStep';
import { TimelineStep } from './TimelineStep';
import { AlightStep, WalkStep } from './WalkStep';

/** Live data says nothing about a journey that starts later than this. */
const LIVE_HORIZON_MS = 60 * MS_PER_MINUTE;

interface ItineraryStepsProps {
  journey: Journey;
  itinerary: Itinerary;
}

export function ItinerarySteps({ journey, itinerary }: ItineraryStepsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const nowMs = useNowMs();
  const isCurrent = itinerary.startMs - LIVE_HORIZON_MS < nowMs && nowMs < itinerary.endMs;
  const liveRides = useMemo(
    () => (isCurrent ? itinerary.legs.filter(isRideLeg) : []),
    [isCurrent, itinerary],
  );
  const boards = useRideBoards(liveRides);
  const [firstLeg] = itinerary.legs;

  function renderLiveStatus(leg: RideLeg): ReactNode {
    const rideIndex = liveRides.indexOf(leg);
    return (
      rideIndex >= 0 && (
        <RideLiveStatus
          serviceBoard={boards[rideIndex]}
          nowMs={nowMs}
          isFirstRide={rideIndex === 0}
        />
      )
    );
  }

  return (
    <>
      {firstLeg.mode === 'walk' && <WalkStep leg={firstLeg} journey={journey} />}
      {itinerary.legs.map((leg, index) => {
        const nextLeg = itinerary.legs.at(index + 1);
        return (
          isRideLeg(leg) && (
            <Fragment key={index}>
              <RideStep leg={leg} liveStatus={renderLiveStatus(leg)} />
              {nextLeg && (
                <AlightStep
                  ride={leg}
                  walk={isRideLeg(nextLeg) ? undefined : nextLeg}
                  journey={journey}
                />
              )}
            </Fragment>
          )
        );
      })}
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
