import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { RecentLocations } from '@/components/locations/RecentLocations';
import { useRecentLocations } from '@/components/locations/useRecentLocations';
import type { SearchCentre } from '@/core/searchCentre';
import type { EndpointName, PlanForm } from '@/hooks/usePlanForm';

import { SavedLocations } from './SavedLocations';

interface PlanStartProps {
  missingEndpoint: EndpointName;
  locationFailure: PlanForm['locationFailure'];
  onSelect: (centre: SearchCentre) => void;
  onSearch: () => void;
}

/** The Plan tab while an endpoint is missing. Each choice here fills that endpoint. */
export function PlanStart({
  missingEndpoint,
  locationFailure,
  onSelect,
  onSearch,
}: PlanStartProps): ReactNode {
  const { t } = useTranslation();
  const hasRecents = useRecentLocations().length > 0;
  const message =
    missingEndpoint === 'from' && locationFailure
      ? t(`plan.locationFailures.${locationFailure}`)
      : t(`plan.missing.${missingEndpoint}.message`);
  const prompt = (
    <EmptyState
      icon={missingEndpoint === 'from' ? 'locate' : 'navigate'}
      title={t(`plan.missing.${missingEndpoint}.title`)}
      message={message}
      action={{ label: t(`plan.missing.${missingEndpoint}.action`), onPress: onSearch }}
    />
  );

  return (
    <>
      {missingEndpoint === 'from' && prompt}
      <SavedLocations onSelect={onSelect} />
      <RecentLocations onSelect={onSelect} />
      {missingEndpoint === 'to' && !hasRecents && prompt}
    </>
  );
}
