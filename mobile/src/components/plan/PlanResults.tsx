import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import type { Journey } from '@/core/journey';
import { useTimetable } from '@/hooks/useTimetable';
import { useItineraries } from '@/query/itineraries';

import { ItineraryList, ItineraryListSkeleton } from './ItineraryList';
import { NoItineraries, type PlanActions } from './NoItineraries';

interface PlanResultsProps extends PlanActions {
  /** Null while the rider's position is being found. */
  journey: Journey | null;
}

export function PlanResults({ journey, ...actions }: PlanResultsProps): ReactNode {
  const { t } = useTranslation();
  const { data: itineraries, isError, refetch } = useItineraries(useTimetable(), journey);

  if (!journey) {
    return (
      <>
        <Notice icon="locate" message={t('plan.locating')} style={styles.notice} />
        <ItineraryListSkeleton />
      </>
    );
  }
  if (isError) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <EmptyState icon="alert" title={t('plan.failed')} action={action} />;
  }
  if (!itineraries) {
    return <ItineraryListSkeleton />;
  }
  if (itineraries.length === 0) {
    return <NoItineraries journey={journey} {...actions} />;
  }
  return (
    <ItineraryList journey={journey} itineraries={itineraries} onRefresh={actions.onRefresh} />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
});
