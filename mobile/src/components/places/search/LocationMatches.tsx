import type { ReactNode } from 'react';

import { RowsCard } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SuggestionRow } from '@/components/locations/SuggestionRow';
import type { LocationSuggestion } from '@/core/locations/suggestLocations';
import type { SearchCentre } from '@/core/searchCentre';

interface LocationMatchesProps {
  title: string;
  matches: LocationSuggestion[];
  onSelect: (centre: SearchCentre) => void;
}

/** Locations that match the keyword, each offered as a new search centre. */
export function LocationMatches({ title, matches, onSelect }: LocationMatchesProps): ReactNode {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowsCard>
        {matches.map((match, index) => (
          <SuggestionRow key={index} suggestion={match} onPress={() => onSelect(match.centre)} />
        ))}
      </RowsCard>
    </>
  );
}
