import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createRootComponent } from '@/createRootComponent';
import { createDeviceServices } from '@/services/device';

// RootLayout hides it once the rider's data and the timetable are in memory.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(createRootComponent(createDeviceServices()));
