import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWalk, formatWalkDetails } from '@/components/plan/legText';
import type { Journey } from '@/core/journey';
import type { RideLeg, WalkLeg } from '@/core/planner/types';
import { MS_PER_MINUTE } from '@/core/time';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';
import { formatDuration } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

import { TimelineStep } from './TimelineStep';

/** A shorter wait is mostly the planner's transfer buffer. */
const MIN_SHOWN_WAIT_MINUTES = 5;

interface AlightStepProps {
  ride: RideLeg;
  /** Missing when `nextRide` leaves from the same stop. */
  walk: WalkLeg | undefined;
  nextRide: RideLeg | undefined;
  journey: Journey;
}

/** The end of a ride, and the walk and the wait that follow it. */
export function AlightStep({ ride, walk, nextRide, journey }: AlightStepProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const titleKey = ride.mode === 'ferry' ? 'plan.itinerary.disembarkAt' : 'plan.itinerary.alightAt';
  const waitMinutes = nextRide
    ? Math.round((nextRide.startMs - (walk ?? ride).endMs) / MS_PER_MINUTE)
    : 0;
  return (
    <TimelineStep
      timeMs={ride.endMs}
      color={colors.mode[ride.mode]}
      line="dotted"
      title={t(titleKey, { name: ride.toStop.name[language] })}
      details={[
        walk && joinDetails(formatWalk(t, walk), formatWalkDetails(t, walk, journey, language)),
        waitMinutes >= MIN_SHOWN_WAIT_MINUTES &&
          t('plan.itinerary.wait', { duration: formatDuration(t, waitMinutes) }),
      ]}
    />
  );
}
