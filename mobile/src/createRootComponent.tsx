import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { AppServices } from '@/services/appServices';
import { listenToRideTracker } from '@/services/getOffReminder';
import { ServicesContext } from '@/services/ServicesContext';

/** The root component. The production and dev entries differ only in `services`. */
export function createRootComponent(services: AppServices): ComponentType {
  listenToRideTracker(services);
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesContext>
    );
  };
}
