import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { RecentLocations } from '@/components/locations/RecentLocations';
import type { SearchCentre } from '@/core/searchCentre';
import type { EndpointName } from '@/hooks/usePlanForm';
import { useLocationsStore } from '@/stores/locationsStore';

import { SavedLocations } from './SavedLocations';

interface PlanStartProps {
  missingEndpoint: EndpointName;
  onSelect: (centre: SearchCentre) => void;
  onSearch: () => void;
}

/** The Plan tab while an endpoint is missing. Each choice here fills that endpoint. */
export function PlanStart({ missingEndpoint, onSelect, onSearch }: PlanStartProps): ReactNode {
  const { t } = useTranslation();
  const hasRecents = useLocationsStore((state) => state.recents.length > 0);
  const prompt = (
    <EmptyState
      icon={missingEndpoint === 'from' ? 'locate' : 'navigate'}
      title={t(`plan.missing.${missingEndpoint}.title`)}
      message={t(`plan.missing.${missingEndpoint}.message`)}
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
