import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/common/RoundButton';
import type { FrequentRoute } from '@/core/frequentRoutes';
import type { Pattern } from '@/core/timetable/types';
import { useTimetable } from '@/hooks/useTimetable';
import { pinRoute, removeFrequentRoute } from '@/stores/frequentStore';
import { useColors } from '@/theme/theme';

interface PinButtonProps {
  pattern: Pattern;
  frequentEntry: FrequentRoute | undefined;
}

export function PinButton({ pattern, frequentEntry }: PinButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const timetable = useTimetable();
  return frequentEntry?.pinned ? (
    <RoundButton
      variant="floating"
      icon="star"
      color={colors.star}
      label={t('transit.route.unpin')}
      onPress={() => removeFrequentRoute(timetable, { entry: frequentEntry, pattern })}
    />
  ) : (
    <RoundButton
      variant="floating"
      icon="star-outline"
      label={t('transit.route.pin')}
      onPress={() => pinRoute(timetable, pattern, null)}
    />
  );
}
