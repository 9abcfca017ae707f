import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardSegment } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { MAX_RESULT_COUNT } from '@/core/search/resultLimit';
import type { SearchResults } from '@/core/search/searchTimetable';
import type { Route, Stop } from '@/core/timetable/types';
import type { Arrivals } from '@/hooks/useArrivals';
import { metrics } from '@/theme/metrics';

import { RouteResultRow } from './RouteResultRow';
import { StopResultRow } from './StopResultRow';

interface RowPosition {
  key: string;
  isFirst: boolean;
  isLast: boolean;
}

type Item =
  | { type: 'title'; key: 'routes' | 'stops' }
  | ({ type: 'route'; route: Route } & RowPosition)
  | ({ type: 'stop'; stop: Stop } & RowPosition);

interface ResultListProps {
  results: SearchResults;
  searchText: string;
  areRoutesFirst: boolean;
  arrivals: Arrivals;
  header: ReactElement;
  /** Shown below the header when there are no results. */
  emptyState: ReactElement | null;
  onScrollBeginDrag: () => void;
}

export function ResultList({
  results,
  searchText,
  areRoutesFirst,
  arrivals,
  header,
  emptyState,
  onScrollBeginDrag,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(() => listItems(results, areRoutesFirst), [areRoutesFirst, results]);
  const isLimitReached = results.routes.length + results.stops.length === MAX_RESULT_COUNT;
  const { nowMs } = arrivals.context;

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'title') {
      return <SectionTitle>{t(`transit.routes.${item.key}`)}</SectionTitle>;
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'route' ? (
          <RouteResultRow route={item.route} nowMs={nowMs} />
        ) : (
          <StopResultRow stop={item.stop} searchText={searchText} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        isLimitReached ? (
          <AppText variant="secondary" style={styles.footer}>
            {t('transit.routes.limitReached', { count: MAX_RESULT_COUNT })}
          </AppText>
        ) : null
      }
      refreshing={arrivals.isRefreshing}
      onRefresh={arrivals.refresh}
      onScrollBeginDrag={onScrollBeginDrag}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function listItems({ routes, stops }: SearchResults, areRoutesFirst: boolean): Item[] {
  const getPosition = (key: string, index: number, count: number): RowPosition => ({
    key,
    isFirst: index === 0,
    isLast: index === count - 1,
  });
  const routeItems = routes.map<Item>((route, index) => ({
    type: 'route',
    route,
    ...getPosition(`route ${route.id}`, index, routes.length),
  }));
  const stopItems = stops.map<Item>((stop, index) => ({
    type: 'stop',
    stop,
    ...getPosition(`stop ${stop.id}`, index, stops.length),
  }));
  if (routes.length > 0) routeItems.unshift({ type: 'title', key: 'routes' });
  if (stops.length > 0) stopItems.unshift({ type: 'title', key: 'stops' });
  return areRoutesFirst ? [...routeItems, ...stopItems] : [...stopItems, ...routeItems];
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: metrics.margin, paddingBottom: metrics.margin },
  footer: { paddingTop: 12, textAlign: 'center' },
});
