import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { BandLayout } from '@/components/layout/BandLayout';
import { CompanyChips } from '@/components/routes/CompanyChips';
import { FrequentList } from '@/components/routes/FrequentList';
import { NoResults } from '@/components/routes/NoResults';
import { ResultList } from '@/components/routes/ResultList';
import { RouteKeypad } from '@/components/routes/RouteKeypad';
import { SearchCard } from '@/components/routes/SearchCard';
import { useCompanyFilter } from '@/components/routes/useCompanyFilter';
import type { SearchMode } from '@/core/search/searchTimetable';
import { useFrequentBoards } from '@/hooks/useFrequentBoards';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useKeypad } from '@/hooks/useKeypad';
import { useRouteSearch } from '@/hooks/useRouteSearch';
import { useTimetable } from '@/hooks/useTimetable';
import { useTabNavigation } from '@/navigation/useTabNavigation';

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const { routes } = useTimetable();
  const { openNearbyTab } = useTabNavigation();
  const isShortScreen = useIsShortScreen();
  const [mode, setMode] = useState<SearchMode>('routeNumber');
  const [typedText, setTypedText] = useState('');
  const keypad = useKeypad();
  const agencyIds = useCompanyFilter();
  const search = useRouteSearch(mode, typedText, agencyIds);
  const frequent = useFrequentBoards();

  const frequentRows = frequent.rows.filter(({ pattern }) =>
    pattern ? search.includesRoute(routes[pattern.routeIndex]) : search.searchText === '',
  );
  const hasKeypad = keypad.isOpen && mode === 'routeNumber';
  const hasChips = !hasKeypad || !isShortScreen || agencyIds.length > 0;

  function changeMode(newMode: SearchMode): void {
    // The field chooses its keyboard when it gains focus.
    keypad.close();
    setMode(newMode);
  }

  function renderEmptyState(): ReactElement | null {
    if (search.searchText !== '') {
      return (
        <NoResults
          mode={mode}
          searchText={search.searchText}
          isFiltered={agencyIds.length > 0}
          onSearchByName={() => changeMode('stopName')}
        />
      );
    }
    return frequentRows.length > 0 ? null : (
      <EmptyState
        icon="star"
        title={t('transit.frequent.hint')}
        message={t('transit.frequent.hintDetail')}
        // The keypad would cover half of the button.
        action={
          hasKeypad
            ? undefined
            : { label: t('transit.frequent.findNearby'), onPress: openNearbyTab }
        }
      />
    );
  }

  return (
    <BandLayout
      title={t('common.appName')}
      bandContent={
        <SearchCard
          mode={mode}
          searchText={typedText}
          inputRef={keypad.inputRef}
          onChangeMode={changeMode}
          onChangeText={setTypedText}
          onActivate={keypad.open}
        />
      }
    >
      {hasChips && (
        <View style={styles.chips}>
          <CompanyChips />
        </View>
      )}
      <ResultList
        // A new search starts at the top.
        key={`${mode} ${search.searchText} ${agencyIds.join()}`}
        results={search.results}
        searchText={search.searchText}
        areRoutesFirst={search.isLineName}
        arrivals={frequent.arrivals}
        header={
          <>{frequentRows.length > 0 && <FrequentList {...frequent} rows={frequentRows} />}</>
        }
        emptyState={renderEmptyState()}
        onScrollBeginDrag={keypad.close}
      />
      {hasKeypad && (
        <RouteKeypad
          searchText={typedText}
          agencyIds={agencyIds}
          isCompact={isShortScreen}
          onChangeText={setTypedText}
          onHide={keypad.close}
        />
      )}
    </BandLayout>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: 10 },
});
