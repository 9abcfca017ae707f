import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { isInHongKong } from '@/core/geo';
import { createPlaceCentre, type Place } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { openDirections, openPlan, openStreetView } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';

interface PlaceActionsProps {
  place: Place;
  near: SearchCentre | null;
  /** Whether a journey can start from the current location. */
  isLocated: boolean;
}

export function PlaceActions({ place, near, isLocated }: PlaceActionsProps): ReactNode {
  const { t } = useTranslation();
  const to = createPlaceCentre(place);
  return (
    <View style={styles.actions}>
      <ActionTile
        isPrimary
        icon="walk"
        label={t('places.directions.modes.walk')}
        onPress={() => openDirections('walk', to, near)}
      />
      <ActionTile
        icon="bicycle"
        label={t('places.directions.modes.cycle')}
        onPress={() => openDirections('cycle', to, near)}
      />
      {isInHongKong(place) && (
        <ActionTile
          icon="bus"
          label={t('places.detail.transit')}
          onPress={() => openPlan({ from: isLocated ? undefined : (near ?? undefined), to })}
        />
      )}
      <ActionTile
        icon="eye"
        label={t('places.streetView.title')}
        onPress={() => openStreetView(place.id)}
      />
    </View>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isPrimary = false, onPress }: ActionTileProps): ReactNode {
  const colors = useColors();
  const color = isPrimary ? colors.onBrand : colors.brand;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isPrimary ? colors.brand : colors.tint }]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 7, paddingHorizontal: 16 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
    paddingVertical: 9,
    borderRadius: 14,
  },
  label: { fontSize: 12, lineHeight: 15, letterSpacing: -0.2, textAlign: 'center' },
});
