import type { ReactNode } from 'react';

import { PlanView } from '@/components/plan/PlanView';
import { parseJourneyDraftParams } from '@/navigation/journeyParams';
import { useLinkParams } from '@/navigation/useLinkParams';

import { NotFoundScreen } from './NotFoundScreen';

export function PlanScreen(): ReactNode {
  const params = useLinkParams();
  const draft = parseJourneyDraftParams(params);
  if (!draft) {
    return <NotFoundScreen />;
  }
  // A new link starts a new form.
  return <PlanView key={JSON.stringify(params)} draft={draft} />;
}
