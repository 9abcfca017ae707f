import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/common/PillButton';
import { formatWalk, formatWalkDetails } from '@/components/plan/legText';
import { isRideLeg, type Journey } from '@/core/journey';
import type { Itinerary } from '@/core/planner/types';
import { MS_PER_MINUTE } from '@/core/time';
import { useLanguage } from '@/hooks/useLanguage';
import { useNowMs } from '@/hooks/useNowMs';
import { useRideBoards } from '@/hooks/useRideBoards';
import { openPlacesNear } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';

import { AlightStep } from './AlightStep';
import { RideLiveStatus } from './RideLiveStatus';
import { RideStep } from './RideStep';
import { TimelineStep } from './TimelineStep';

/** A journey that starts later than this has no live data, and no reminder to keep the GPS on. */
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
  const { legs } = itinerary;
  const [firstLeg] = legs;
  const rides = useMemo(() => legs.filter(isRideLeg), [legs]);
  const isWithinHorizon = nowMs > itinerary.startMs - LIVE_HORIZON_MS;
  const isLive = isWithinHorizon && nowMs < itinerary.endMs;
  const boards = useRideBoards(isLive ? rides : []);

  return (
    <>
      {firstLeg.mode === 'walk' && (
        <TimelineStep
          timeMs={firstLeg.startMs}
          color={colors.mode.walk}
          line="dotted"
          title={formatWalk(t, firstLeg)}
          details={[formatWalkDetails(t, firstLeg, journey, language)]}
        />
      )}
      {rides.map((ride, rideIndex) => {
        const nextLeg = legs.at(legs.indexOf(ride) + 1);
        return (
          <Fragment key={rideIndex}>
            <RideStep leg={ride} hasReminderButton={isWithinHorizon}>
              {isLive && (
                <RideLiveStatus
                  serviceBoard={boards[rideIndex]}
                  nowMs={nowMs}
                  isFirstRide={rideIndex === 0}
                />
              )}
            </RideStep>
            {nextLeg && (
              <AlightStep
                ride={ride}
                walk={isRideLeg(nextLeg) ? undefined : nextLeg}
                nextRide={rides.at(rideIndex + 1)}
                journey={journey}
              />
            )}
          </Fragment>
        );
      })}
      <TimelineStep
        timeMs={itinerary.endMs}
        color={colors.danger}
        line="none"
        title={journey.to.label[language]}
      >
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
