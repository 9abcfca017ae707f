import countBy from 'lodash/countBy';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { CardSegment } from '@/components/common/Card';
import type { PlaceResult } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { metrics } from '@/theme/metrics';

import { PlaceRow } from '../PlaceRow';

type ListProps = Omit<
  FlatListProps<PlaceResult>,
  'decelerationRate' | 'onScrollBeginDrag' | 'scrollEventThrottle'
>;

interface PlaceListProps extends Pick<ListProps, 'refreshControl' | 'onEndReached'> {
  places: PlaceResult[];
  near: SearchCentre | null;
  header?: ReactElement;
  footer: ReactElement;
  /** Pass `BottomSheetFlatList` inside a bottom sheet. */
  ListComponent?: ComponentType<ListProps>;
}

export function PlaceList({
  places,
  near,
  header,
  footer,
  ListComponent = FlatList,
  ...listProps
}: PlaceListProps): ReactNode {
  const countsByName = countBy(places, 'nameEn');
  return (
    <ListComponent
      {...listProps}
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === places.length - 1}
          style={styles.inset}
        >
          <PlaceRow
            place={item}
            distanceM={item.distanceM}
            near={near}
            shouldShowAddress={countsByName[item.nameEn] > 1}
          />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={[styles.inset, styles.footer]}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: metrics.margin },
  footer: { paddingBottom: 20 },
});
