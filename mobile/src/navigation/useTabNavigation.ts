import { useNavigation } from 'expo-router';
import uniqueId from 'lodash/uniqueId';

import type { SearchCentre } from '@/core/searchCentre';

import { formatCentreParams } from './centreParams';

interface TabNavigation {
  openRoutesTab: () => void;
  openNearbyTab: () => void;
  /** A missing `from` is the current location. */
  openPlan: (endpoints: { from?: SearchCentre; to?: SearchCentre }) => void;
}

/**
 * Switches to a tab and returns its stack to the first screen. `router.navigate` would push a second
 * copy of that screen, which has no back button, onto the detail screens that the tab has open.
 */
export function useTabNavigation(): TabNavigation {
  const navigation = useNavigation();

  function openTab(tabName: string, screen: string, params?: Record<string, string>): void {
    navigation.dispatch({
      type: 'POP_TO',
      payload: {
        name: '(tabs)',
        params: { screen: tabName, params: { screen, params, pop: true } },
      },
    });
  }

  return {
    openRoutesTab: () => openTab('(routes)', 'index'),
    openNearbyTab: () => openTab('(nearby)', 'nearby'),
    openPlan: ({ from, to }) =>
      openTab('(plan)', 'plan', {
        ...(from && formatCentreParams('from', from)),
        ...(to && formatCentreParams('to', to)),
        // Restarts the form also when the endpoints equal those of the previous request.
        requestId: uniqueId(),
      }),
  };
}
