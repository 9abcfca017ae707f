import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RoundButton } from '@/components/common/RoundButton';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import type { PlaceCluster, PlaceFilter } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { getQueryFailure } from '@/query/failure';
import { useClusterPlaces } from '@/query/places';
import { metrics } from '@/theme/metrics';

import { FailureNotice } from '../FailureNotice';
import { PlaceList } from './PlaceList';

const MAX_SKELETON_ROW_COUNT = 3;

interface MarkerPlacesProps {
  filter: PlaceFilter;
  cluster: PlaceCluster;
  near: SearchCentre | null;
  onClose: () => void;
}

/** The bottom sheet's content while a marker is selected. */
export function MarkerPlaces({ filter, cluster, near, onClose }: MarkerPlacesProps): ReactNode {
  const { t } = useTranslation();
  const query = useClusterPlaces(filter, cluster);
  const failure = getQueryFailure(query);

  return (
    <PlaceList
      ListComponent={BottomSheetFlatList}
      places={query.data ?? []}
      near={near}
      header={
        <View style={styles.header}>
          <AppText
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {t('places.results.atMarker')}
          </AppText>
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      }
      footer={
        <>
          {failure && <FailureNotice failure={failure} onRetry={() => void query.refetch()} />}
          {query.isLoading && (
            <SkeletonRows rowCount={Math.min(cluster.count, MAX_SKELETON_ROW_COUNT)} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: metrics.margin + 4,
    paddingRight: 6,
  },
  title: { flex: 1 },
});
