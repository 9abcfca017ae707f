import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { ToastHost } from '@/components/common/ToastHost';
import { TAB_BAR_HEIGHT } from '@/components/layout/TabBar';
import { AppProviders } from '@/providers/AppProviders';
import { TimetableProvider } from '@/providers/TimetableProvider';
import { openInstalledFeed, type InstalledFeed } from '@/services/feedInstaller';
import { useServices } from '@/services/ServicesContext';
import { loadRiderData } from '@/stores/riderData';

import { FirstLaunchScreen } from './FirstLaunchScreen';
import { StackLayout } from './StackLayout';

/** Holds the splash screen until the rider's data and the installed timetable are in memory. */
export function RootLayout(): ReactNode {
  const { feedStore } = useServices();
  const [startup, setStartup] = useState<{ feed: InstalledFeed | null }>();

  useEffect(() => {
    // Unreadable storage leaves the defaults, and first launch reports it if the download fails too.
    void Promise.allSettled([openInstalledFeed(feedStore), loadRiderData()]).then(([feed]) =>
      setStartup({ feed: feed.status === 'fulfilled' ? feed.value : null }),
    );
  }, [feedStore]);

  useEffect(() => {
    if (startup) {
      SplashScreen.hide();
    }
  }, [startup]);

  if (!startup) {
    return null;
  }
  return (
    <AppProviders>
      <TimetableProvider initialFeed={startup.feed} fallback={<FirstLaunchScreen />}>
        <StackLayout />
      </TimetableProvider>
      <ToastHost bottomOffset={TAB_BAR_HEIGHT} />
    </AppProviders>
  );
}
