import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/common/ActionTile';
import { getDistanceM, isInHongKong, type Coordinate } from '@/core/geo';
import { createPlaceCentre, type Place } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { openDirections, openStreetView } from '@/navigation/navigate';
import { useTabNavigation } from '@/navigation/useTabNavigation';

/** Further from the origin, transit replaces walking as the primary action. */
const MAX_PRIMARY_WALK_M = 1200;

interface PlaceActionsProps {
  place: Place;
  near: SearchCentre | null;
  userPosition: Coordinate | null;
}

export function PlaceActions({ place, near, userPosition }: PlaceActionsProps): ReactNode {
  const { t } = useTranslation();
  const { openPlan } = useTabNavigation();
  const to = createPlaceCentre(place);
  const origin = userPosition ?? near;
  const hasTransit = isInHongKong(place);
  const isTransitPrimary =
    hasTransit && (!origin || getDistanceM(origin, place) > MAX_PRIMARY_WALK_M);
  return (
    <View style={styles.actions}>
      <ActionTile
        isPrimary={!isTransitPrimary}
        icon="walk"
        label={t('places.directions.modes.walk')}
        onPress={() => openDirections('walk', to, near)}
      />
      <ActionTile
        icon="bicycle"
        label={t('places.directions.modes.cycle')}
        onPress={() => openDirections('cycle', to, near)}
      />
      {hasTransit && (
        <ActionTile
          isPrimary={isTransitPrimary}
          icon="bus"
          label={t('places.detail.transit')}
          onPress={() => openPlan({ from: userPosition ? undefined : (near ?? undefined), to })}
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 7, paddingHorizontal: 16 },
});
