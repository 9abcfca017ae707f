import type { ReactNode } from 'react';

import { PlacesView } from '@/components/places/search/PlacesView';
import { parseCentreParams } from '@/navigation/centreParams';
import { useLinkParams } from '@/navigation/useLinkParams';

import { NotFoundScreen } from './NotFoundScreen';

export function PlacesScreen(): ReactNode {
  return <PlacesView initialCentre="current" />;
}

/** Places Results around the stop or destination in the link. */
export function PlacesNearScreen(): ReactNode {
  const centre = parseCentreParams('near', useLinkParams());
  if (!centre) {
    return <NotFoundScreen />;
  }
  // A new link starts a new search.
  return <PlacesView key={JSON.stringify(centre)} initialCentre={centre} hasBackButton />;
}
