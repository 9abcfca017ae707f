import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { PlaceCategory } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import type { ChosenCentre } from '@/hooks/useChosenCentre';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { addRecentLocation } from '@/stores/locationsStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { PlaceRefreshControl } from '../PlaceRefreshControl';
import { CategoryChips, CategoryGrid } from './CategoryPicker';
import { LocationMatches } from './LocationMatches';
import { MissingCentre } from './MissingCentre';
import { OfflineResults } from './OfflineResults';
import { PlaceList } from './PlaceList';
import { PlacesMap } from './PlacesMap';
import { ResultControls, type ResultLayout } from './ResultControls';
import { ResultsFooter } from './ResultsFooter';
import { useLocationMatches } from './useLocationMatches';

interface PlaceResultsProps {
  chosenCentre: ChosenCentre;
  inputText: string;
  onClearInput: () => void;
  onChooseCentre: () => void;
}

/** The sheet of the Places screen. A keyword searches every category. */
export function PlaceResults({
  chosenCentre,
  inputText,
  onClearInput,
  onChooseCentre,
}: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();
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
  const isListComplete = !filter || (search.totalCount !== null && !search.hasNextPage);
  const locationMatches = useLocationMatches(isListComplete ? keyword : '', search.places);
  const hasLocationMatches = locationMatches.length > 0;

  /** With no filter left, the match itself is the first result. */
  function selectLocationMatch(matchCentre: SearchCentre): void {
    Keyboard.dismiss();
    addRecentLocation(matchCentre);
    chosenCentre.setChoice(matchCentre);
    setCategory(undefined);
    onClearInput();
  }

  const matchList = hasLocationMatches && (
    <LocationMatches
      title={t(filter ? 'places.results.otherMatches' : 'places.centre.title')}
      matches={locationMatches}
      onSelect={selectLocationMatch}
    />
  );

  if (!isOnline || (search.failure === 'unreachable' && search.places.length === 0)) {
    return <OfflineResults chosenCentre={chosenCentre} onRetry={search.retryRequest} />;
  }
  if (!centre && !isLocating) {
    return <MissingCentre matchList={matchList} onChooseCentre={onChooseCentre} />;
  }

  const chips = !keyword && <CategoryChips category={category} onChange={setCategory} />;
  const footer = (
    <>
      <ResultsFooter {...{ filter, search, hasLocationMatches, onChooseCentre }} />
      {matchList}
    </>
  );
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
  const shouldShowGrid = !keyword && !category && search.totalCount !== 0;
  return (
    <PlaceList
      // A new keyword starts at the top of the list.
      key={keyword}
      places={search.places}
      near={namedCentre}
      header={
        <View style={[styles.header, keyword !== '' && styles.headerWithoutChips]}>
          {shouldShowGrid ? <CategoryGrid category={category} onChange={setCategory} /> : chips}
          {controls}
        </View>
      }
      footer={footer}
      refreshControl={<PlaceRefreshControl onRefresh={search.reloadResults} />}
      onEndReached={search.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingTop: 10 },
  headerWithoutChips: { paddingTop: 16 },
});
