import type { ReactNode } from 'react';

import { DirectionsView } from '@/components/places/directions/DirectionsView';
import { TRAVEL_MODES } from '@/core/places/types';
import { parseCentreParams } from '@/navigation/centreParams';
import { useLinkParams } from '@/navigation/useLinkParams';

import { NotFoundScreen } from './NotFoundScreen';

export function DirectionsScreen(): ReactNode {
  const params = useLinkParams();
  const to = parseCentreParams('to', params);
  const mode = TRAVEL_MODES.find((candidate) => candidate === params.mode);
  if (!to || !mode) {
    return <NotFoundScreen />;
  }
  return <DirectionsView initialMode={mode} to={to} near={parseCentreParams('near', params)} />;
}
