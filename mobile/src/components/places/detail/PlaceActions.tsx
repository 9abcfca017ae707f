import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/common/ActionTile';
import { isInHongKong } from '@/core/geo';
import { createPlaceCentre, type Place } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { openDirections, openStreetView } from '@/navigation/navigate';
import { useTabNavigation } from '@/navigation/useTabNavigation';

interface PlaceActionsProps {
  place: Place;
  near: SearchCentre | null;
  /** Whether a journey can start from the current location. */
  isLocated: boolean;
}

export function PlaceActions({ place, near, isLocated }: PlaceActionsProps): ReactNode {
  const { t } = useTranslation();
  const { openPlan } = useTabNavigation();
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 7, paddingHorizontal: 16 },
});
