import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/components/transit/routeText';
import { formatStopOperators, getPublicCode } from '@/components/transit/stopText';
import { getDistanceM, type Coordinate } from '@/core/geo';
import { createStopCentre } from '@/core/searchCentre';
import type { Stop } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openPlacesNear, openPlan } from '@/navigation/navigate';
import { createThemedStyles, useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';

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
  const styles = useStyles();
  const timetable = useTimetable();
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
        <AppText variant="secondary">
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

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={19} color={colors.brand} />
      <AppText variant="caption" color={colors.brand} style={styles.tileLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 12 },
  names: { gap: 2, paddingHorizontal: 2 },
  name: { fontSize: 22, lineHeight: 27 },
  longName: { fontSize: 17, lineHeight: 22 },
  actions: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: colors.tint,
  },
  tileLabel: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
}));
