import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import type { LocationChoice } from '@/core/searchCentre';
import { useLanguage } from '@/hooks/useLanguage';
import type { LocationSearch } from '@/hooks/useLocationSuggestions';
import { SAVED_LOCATION_NAMES, useLocationsStore } from '@/stores/locationsStore';
import { metrics } from '@/theme/metrics';

import { SAVED_LOCATION_ICONS } from './locationKinds';
import { LocationRow } from './LocationRow';
import { RecentLocations } from './RecentLocations';
import { SuggestionRow } from './SuggestionRow';

interface LocationListProps {
  search: LocationSearch;
  hasCurrentLocation: boolean;
  onSelect: (choice: LocationChoice) => void;
  onChooseOnMap: () => void;
}

/** Shortcuts and recent choices before the rider types, and suggestions afterwards. */
export function LocationList({
  search,
  hasCurrentLocation,
  onSelect,
  onChooseOnMap,
}: LocationListProps): ReactNode {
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
        <Shortcuts
          hasCurrentLocation={hasCurrentLocation}
          onSelect={onSelect}
          onOpenMap={openMap}
        />
      ) : (
        <Suggestions search={search} onSelect={onSelect} onOpenMap={openMap} />
      )}
    </ScrollView>
  );
}

interface SectionProps {
  onSelect: (choice: LocationChoice) => void;
  onOpenMap: () => void;
}

function Shortcuts({
  hasCurrentLocation,
  onSelect,
  onOpenMap,
}: SectionProps & { hasCurrentLocation: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const locations = useLocationsStore();
  return (
    <>
      <RowsCard>
        {hasCurrentLocation && (
          <LocationRow
            icon="locate"
            title={t('common.currentLocation')}
            onPress={() => onSelect('current')}
          />
        )}
        {SAVED_LOCATION_NAMES.map((name) => {
          const centre = locations[name];
          return (
            centre && (
              <LocationRow
                key={name}
                icon={SAVED_LOCATION_ICONS[name]}
                title={t(`locations.${name}`)}
                subtitle={centre.label[language]}
                onPress={() => onSelect(centre)}
              />
            )
          );
        })}
        <LocationRow icon="map" title={t('locations.chooseOnMap')} onPress={onOpenMap} />
      </RowsCard>
      <RecentLocations onSelect={onSelect} />
    </>
  );
}

function Suggestions({
  search,
  onSelect,
  onOpenMap,
}: SectionProps & { search: LocationSearch }): ReactNode {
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
  notice: { marginBottom: 10 },
});
