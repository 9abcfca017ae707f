import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import type { LocationChoice } from '@/core/searchCentre';
import type { LocationSearch } from '@/hooks/useLocationSuggestions';
import { metrics } from '@/theme/metrics';

import { LocationRow } from './LocationRow';
import { RecentLocations } from './RecentLocations';
import { SuggestionRow } from './SuggestionRow';

interface LocationListProps {
  search: LocationSearch;
  hasCurrentLocation: boolean;
  /** The card of Home and Work. */
  savedLocations: ReactNode;
  onSelect: (choice: LocationChoice) => void;
  onChooseOnMap: () => void;
}

/** Shortcuts and recent choices before the rider types, and suggestions afterwards. */
export function LocationList({
  search,
  hasCurrentLocation,
  savedLocations,
  onSelect,
  onChooseOnMap,
}: LocationListProps): ReactNode {
  const { t } = useTranslation();

  function openMap(): void {
    Keyboard.dismiss();
    onChooseOnMap();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {search.searchText === '' ? (
        <>
          <View style={styles.shortcuts}>
            {savedLocations}
            <RowsCard>
              {hasCurrentLocation && (
                <LocationRow
                  icon="locate"
                  title={t('common.currentLocation')}
                  onPress={() => onSelect('current')}
                />
              )}
              <LocationRow icon="map" title={t('locations.chooseOnMap')} onPress={openMap} />
            </RowsCard>
          </View>
          <RecentLocations onSelect={onSelect} />
        </>
      ) : (
        <Suggestions search={search} onSelect={onSelect} onOpenMap={openMap} />
      )}
    </ScrollView>
  );
}

interface SuggestionsProps {
  search: LocationSearch;
  onSelect: (choice: LocationChoice) => void;
  onOpenMap: () => void;
}

function Suggestions({ search, onSelect, onOpenMap }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const hasSuggestions = search.suggestions.length > 0;
  return (
    <>
      {search.isOffline && hasSuggestions && (
        <Notice icon="cloud-offline" message={t('locations.offline')} style={styles.notice} />
      )}
      {hasSuggestions && (
        <RowsCard>
          {search.suggestions.map((suggestion, index) => (
            <SuggestionRow
              key={index}
              suggestion={suggestion}
              onPress={() => onSelect(suggestion.centre)}
            />
          ))}
        </RowsCard>
      )}
      {!hasSuggestions && search.isWaitingForServer && <SkeletonRows rowCount={3} />}
      {!hasSuggestions && !search.isWaitingForServer && (
        <EmptyState
          icon={search.isOffline ? 'cloud-offline' : 'search'}
          title={t('locations.noMatch.title')}
          message={t(
            search.isOffline ? 'locations.noMatch.offlineMessage' : 'locations.noMatch.message',
          )}
          action={{ label: t('locations.chooseOnMap'), onPress: onOpenMap }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: metrics.margin },
  shortcuts: { gap: 10 },
  notice: { marginBottom: 10 },
});
