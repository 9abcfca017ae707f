import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getBoardingFaresHkd } from '@/core/timetable/routeDetail';
import type { Pattern } from '@/core/timetable/types';
import { useTimetable } from '@/hooks/useTimetable';
import { formatFare } from '@/translations/format';

/** The fare from each stop as text, by `seq - 1`. Empty where it is unknown. */
export function useBoardingFares(pattern: Pattern): string[] {
  const { t } = useTranslation();
  const timetable = useTimetable();
  return useMemo(() => {
    // A railway charges by the station of exit.
    const isMaximum = timetable.routes[pattern.routeIndex].mode === 'rail';
    return getBoardingFaresHkd(timetable, pattern).map((fareHkd) => {
      if (fareHkd === null) {
        return '';
      }
      const fare = formatFare(fareHkd);
      return isMaximum ? t('transit.route.fareUpTo', { fare }) : fare;
    });
  }, [pattern, t, timetable]);
}
