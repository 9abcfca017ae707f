import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PillButton } from '@/components/common/PillButton';
import { FloatingHeader } from '@/components/layout/FloatingHeader';
import { ScreenStatusBar } from '@/components/layout/ScreenStatusBar';
import { MapView } from '@/components/map/MapView';
import { HONG_KONG_CENTRE } from '@/core/geo';
import type { SearchCentre } from '@/core/searchCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { useLocalPosition } from '@/hooks/useLocalPosition';
import { useTimetable } from '@/hooks/useTimetable';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { createNamedPoint } from '@/translations/locationNames';

const PIN_SIZE = 44;

interface MapPointPickerProps {
  onSelect: (centre: SearchCentre) => void;
  onClose: () => void;
}

/** A map that the rider moves under a fixed pin. Put it in a `FullScreenModal`. */
export function MapPointPicker({ onSelect, onClose }: MapPointPickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const language = useLanguage();
  const timetable = useTimetable();
  const insets = useSafeAreaInsets();
  const position = useLocalPosition();
  const [initialPoint] = useState(position ?? HONG_KONG_CENTRE);
  const [point, setPoint] = useState(initialPoint);
  const centre = createNamedPoint(timetable, point);

  return (
    <>
      <ScreenStatusBar />
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('locations.mapHint')}
          focus={[initialPoint]}
          userPosition={position}
          onCameraChange={(camera) => setPoint(camera.centre)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.pin}>
          <Icon name="location" size={PIN_SIZE} color={colors.danger} />
        </View>
        <FloatingHeader onBack={onClose} />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + metrics.margin }]}>
        <AppText variant="heading" numberOfLines={1}>
          {centre.label[language]}
        </AppText>
        <AppText variant="secondary">{t('locations.mapHint')}</AppText>
        <PillButton
          label={t('locations.confirmPoint')}
          onPress={() => onSelect(centre)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.map.land,
  },
  // The margin lifts the pin so that its tip is at the centre of the map.
  pin: { marginBottom: PIN_SIZE, pointerEvents: 'none' },
  panel: { gap: 2, padding: 20, backgroundColor: colors.card },
  button: { marginTop: 12 },
}));
