import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { formatWalk, formatWalkDetails } from '@/components/plan/legText';
import type { Journey } from '@/core/journey';
import type { WalkLeg } from '@/core/planner/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';

import { TimelineStep } from './TimelineStep';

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
