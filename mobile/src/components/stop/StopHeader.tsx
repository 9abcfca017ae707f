import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/common/ActionTile';
import { AppText } from '@/components/common/AppText';
import { formatStopOperators, getPublicCode } from '@/components/transit/stopText';
import { getDistanceM, type Coordinate } from '@/core/geo';
import { createStopCentre } from '@/core/searchCentre';
import type { Stop } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openPlacesNear } from '@/navigation/navigate';
import { useTabNavigation } from '@/navigation/useTabNavigation';
import { formatDistance } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

/** Minibus stops have names of up to 120 characters, which would fill the sheet. */
const MAX_TITLE_LENGTH = 36;

interface StopHeaderProps {
  stop: Stop;
  position: Coordinate | null;
}

/** The name in both languages, as on the stop's sign, and what the rider can do from here. */
export function StopHeader({ stop, position }: StopHeaderProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const { openPlan } = useTabNavigation();
  const code = getPublicCode(stop);
  const centre = createStopCentre(stop);

  return (
    <View style={styles.header}>
      <View style={styles.names}>
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.5}
          style={stop.name[language].length > MAX_TITLE_LENGTH ? styles.longName : styles.name}
        >
          {stop.name[language]}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
          {joinDetails(
            stop.name[language === 'en' ? 'zh' : 'en'],
            code
              ? t('transit.stop.code', { code })
              : formatStopOperators(language, timetable, stop),
            position &&
              t('transit.stop.away', { distance: formatDistance(t, getDistanceM(position, stop)) }),
          )}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ActionTile
          icon="compass"
          label={t('transit.stop.placesNearby')}
          onPress={() => openPlacesNear(centre)}
        />
        <ActionTile
          icon="navigate"
          label={t('transit.stop.planFrom')}
          onPress={() => openPlan({ from: centre })}
        />
        <ActionTile
          icon="flag"
          label={t('transit.stop.planTo')}
          onPress={() => openPlan({ to: centre })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  names: { gap: 2, paddingHorizontal: 2 },
  name: { fontSize: 22, lineHeight: 27 },
  longName: { fontSize: 17, lineHeight: 22 },
  actions: { flexDirection: 'row', gap: 8 },
});
