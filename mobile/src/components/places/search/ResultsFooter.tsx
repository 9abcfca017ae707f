import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { isInHongKong } from '@/core/geo';
import type { PlaceFilter } from '@/core/places/types';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { MAX_RADIUS_M, updateSettings } from '@/stores/settingsStore';
import { formatDistance } from '@/translations/format';

import { FailureNotice } from '../FailureNotice';

interface ResultsFooterProps {
  filter: PlaceFilter | null;
  search: PlaceSearch;
  /** Whether `LocationMatches` follows, which leaves no height for the illustration. */
  hasLocationMatches: boolean;
  onChooseCentre: () => void;
}

/** What follows the rows: the loading, failed and empty states, or the end of the list. */
export function ResultsFooter({
  filter,
  search,
  hasLocationMatches,
  onChooseCentre,
}: ResultsFooterProps): ReactNode {
  const { t } = useTranslation();
  const { places, totalCount, failure } = search;

  if (failure) {
    return <FailureNotice failure={failure} onRetry={search.retryRequest} style={styles.notice} />;
  }
  if (!filter || totalCount === null) {
    return places.length === 0 && <SkeletonRows />;
  }

  const radius = formatDistance(t, filter.radiusM);
  const widerRadiusM = totalCount === 0 ? MAX_RADIUS_M : Math.min(2 * filter.radiusM, MAX_RADIUS_M);
  const widenAction = widerRadiusM > filter.radiusM && {
    label: t('places.results.widen', { radius: formatDistance(t, widerRadiusM) }),
    onPress: () => updateSettings({ radiusM: widerRadiusM }),
  };

  if (totalCount === 0 && !hasLocationMatches) {
    const isAbroad = !isInHongKong(filter);
    return (
      <EmptyState
        icon={isAbroad ? 'earth' : 'search'}
        title={
          isAbroad ? t('places.results.abroadTitle') : t('places.results.emptyTitle', { radius })
        }
        message={t(isAbroad ? 'places.results.abroadMessage' : 'places.results.emptyMessage')}
        action={widenAction || { label: t('places.centre.choose'), onPress: onChooseCentre }}
      />
    );
  }
  if (search.hasNextPage) {
    return (
      <View style={styles.end}>
        <AppText variant="secondary">
          {t('places.results.shown', { shownCount: places.length, totalCount })}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.end}>
      {totalCount > 0 && (
        <AppText variant="secondary">{t('places.results.end', { radius })}</AppText>
      )}
      {widenAction && <PillButton variant="tonal" icon="expand" {...widenAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 8 },
  end: { alignItems: 'center', gap: 10, paddingTop: 16 },
});
