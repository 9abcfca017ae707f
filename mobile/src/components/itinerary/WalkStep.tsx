import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { formatWalk, formatWalkDetails } from '@/components/plan/legText';
import type { Journey } from '@/core/journey';
import type { RideLeg, WalkLeg } from '@/core/planner/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';
import { joinDetails } from '@/translations/joinText';

import { TimelineStep } from './TimelineStep';

/** A walk that starts the journey. */
export function WalkStep({ leg, journey }: { leg: WalkLeg; journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  return (
    <TimelineStep timeMs={leg.startMs} color={colors.mode.walk} line="dotted">
      <AppText variant="row">{formatWalk(t, leg)}</AppText>
      <AppText variant="secondary">{formatWalkDetails(t, leg, journey, language)}</AppText>
    </TimelineStep>
  );
}

interface AlightStepProps {
  ride: RideLeg;
  /** Missing when the next ride leaves from the same stop. */
  walk: WalkLeg | undefined;
  journey: Journey;
}

/** The end of a ride, and the walk that follows it. */
export function AlightStep({ ride, walk, journey }: AlightStepProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  return (
    <TimelineStep timeMs={ride.endMs} color={colors.mode[ride.mode]} line="dotted">
      <AppText variant="row">
        {t('plan.itinerary.alightAt', { name: ride.toStop.name[language] })}
      </AppText>
      {walk && (
        <AppText variant="secondary">
          {joinDetails(formatWalk(t, walk), formatWalkDetails(t, walk, journey, language))}
        </AppText>
      )}
    </TimelineStep>
  );
}
