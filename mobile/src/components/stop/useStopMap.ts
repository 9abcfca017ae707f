import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker, MapViewProps } from '@/components/map/types';
import type { Stop } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { useColors } from '@/theme/theme';

/** A pin at the stop, with a station's exits around it. */
export function useStopMap(stop: Stop): MapViewProps {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const { entrancesByStopIndex } = useTimetable();

  return useMemo(() => {
    const exits = (entrancesByStopIndex.get(stop.index) ?? [])
      .filter(({ label }) => label !== '')
      .map<MapMarker>((exit, index) => ({
        ...exit,
        id: `exit ${index}`,
        kind: 'stop',
        color: colors.mode[stop.mode],
      }));
    const pin: MapMarker = {
      id: stop.id,
      lat: stop.lat,
      lon: stop.lon,
      kind: 'pin',
      color: colors.brand,
    };
    return {
      accessibilityLabel: t('transit.stop.map', { stop: stop.name[language] }),
      focus: [stop],
      markers: [...exits, pin],
    };
  }, [colors, entrancesByStopIndex, language, stop, t]);
}
