import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { MODE_ICONS } from '@/components/transit/modeIcons';
import type { Coordinate } from '@/core/geo';
import { findNearestStopByMode } from '@/core/places/nearestStops';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openStop } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';
import { joinPhrases } from '@/translations/joinText';

/** From the timetable on the phone, so it also works offline. Empty far from any stop. */
export function NearestStops({ lat, lon }: Coordinate): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const timetable = useTimetable();
  const stops = useMemo(
    () => findNearestStopByMode(timetable, { lat, lon }),
    [timetable, lat, lon],
  );

  if (stops.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {t('places.detail.nearestStops')}
      </AppText>
      {stops.map(({ stop, distanceM }) => {
        const kind = t(`locations.stopKinds.${stop.mode}`);
        const distance = formatDistance(t, distanceM);
        return (
          <ListRow
            key={stop.id}
            label={joinPhrases(stop.name[language], kind, distance)}
            title={stop.name[language]}
            subtitle={kind}
            leading={<IconTile name={MODE_ICONS[stop.mode]} color={colors.mode[stop.mode]} />}
            trailing={
              <AppText variant="label" color={colors.secondaryText} maxFontSizeMultiplier={1.4}>
                {distance}
              </AppText>
            }
            onPress={() => openStop(stop.id)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 2 },
  title: { paddingHorizontal: 14 },
});
