import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceCategory } from '@/core/places/types';
import type { ChosenCentre } from '@/hooks/useChosenCentre';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useSettingsStore } from '@/stores/settingsStore';

import { PlaceRefreshControl } from '../PlaceRefreshControl';
import { CategoryChips, CategoryGrid } from './CategoryPicker';
import { PlaceList } from './PlaceList';
import { PlacesMap } from './PlacesMap';
import { ResultControls, type ResultLayout } from './ResultControls';
import { ResultsFooter } from './ResultsFooter';
import { MissingCentre, OfflineResults } from './UnavailableResults';

interface PlaceResultsProps {
  chosenCentre: ChosenCentre;
  inputText: string;
  onChooseCentre: () => void;
}

/** The sheet of the Places screen. A keyword searches every category. */
export function PlaceResults({
  chosenCentre,
  inputText,
  onChooseCentre,
}: PlaceResultsProps): ReactNode {
  const { centre, namedCentre, isLocating } = chosenCentre;
  const isOnline = useIsOnline();
  const [category, setCategory] = useState<PlaceCategory>();
  const [layout, setLayout] = useState<ResultLayout>('list');
  const keyword = useDebouncedValue(inputText.trim());
  const radiusM = useSettingsStore((settings) => settings.radiusM);
  const searchedRadiusM = useDebouncedValue(radiusM);
  const filter = centre && {
    lat: centre.lat,
    lon: centre.lon,
    radiusM: searchedRadiusM,
    ...(keyword ? { keyword } : { category }),
  };
  const search = usePlaceSearch(filter);

  if (!isOnline || (search.failure === 'unreachable' && search.places.length === 0)) {
    return <OfflineResults chosenCentre={chosenCentre} onRetry={search.retry} />;
  }
  if (!centre && !isLocating) {
    return <MissingCentre onChooseCentre={onChooseCentre} />;
  }

  const chips = !keyword && <CategoryChips category={category} onChange={setCategory} />;
  const footer = <ResultsFooter filter={filter} search={search} onChooseCentre={onChooseCentre} />;
  const controls = (
    <ResultControls
      totalCount={radiusM === searchedRadiusM ? search.totalCount : null}
      isSearching={!search.failure}
      layout={layout}
      onLayoutChange={setLayout}
    />
  );

  if (layout === 'map' && filter) {
    return <PlacesMap {...{ filter, search, chosenCentre, chips, controls, footer }} />;
  }
  const isBrowsing = !keyword && !category && search.totalCount !== 0;
  return (
    <PlaceList
      // A new keyword starts at the top of the list.
      key={keyword}
      places={search.places}
      near={namedCentre}
      header={
        <View style={[styles.header, keyword !== '' && styles.headerWithoutChips]}>
          {isBrowsing ? <CategoryGrid category={category} onChange={setCategory} /> : chips}
          {controls}
        </View>
      }
      footer={footer}
      refreshControl={<PlaceRefreshControl reload={search.refresh} />}
      onEndReached={search.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingTop: 10 },
  headerWithoutChips: { paddingTop: 16 },
});
