import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { getDistanceM } from '@/core/geo';
import { useCachedPlaces } from '@/hooks/useCachedPlaces';
import type { ChosenCentre } from '@/hooks/useChosenCentre';
import { metrics } from '@/theme/metrics';

import { FailureNotice, FailureState } from '../FailureNotice';
import { PlaceRow } from '../PlaceRow';

interface OfflineResultsProps {
  chosenCentre: ChosenCentre;
  onRetry: () => void;
}

/** "Needs connection", and the places whose details are still in the cache. */
export function OfflineResults({ chosenCentre, onRetry }: OfflineResultsProps): ReactNode {
  const { t } = useTranslation();
  const { centre, namedCentre } = chosenCentre;
  const entries = useCachedPlaces();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {entries.length === 0 ? (
        <FailureState failure="unreachable" onRetry={onRetry} />
      ) : (
        <>
          <FailureNotice failure="unreachable" onRetry={onRetry} />
          <SectionTitle>{t('places.failure.saved')}</SectionTitle>
          <RowsCard>
            {entries.map(({ place }) => (
              <PlaceRow
                key={place.id}
                place={place}
                distanceM={centre && getDistanceM(centre, place)}
                near={namedCentre}
              />
            ))}
          </RowsCard>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: metrics.margin },
});
