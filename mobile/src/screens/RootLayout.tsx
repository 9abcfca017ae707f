import { useEffect, useState, type ReactNode } from 'react';

import { ToastHost } from '@/components/layout/ToastHost';
import { AppProviders } from '@/providers/AppProviders';
import { loadRiderData } from '@/stores/riderData';

import { StackLayout } from './StackLayout';

export function RootLayout(): ReactNode {
  const [isRiderDataLoaded, setIsRiderDataLoaded] = useState(false);

  useEffect(() => {
    void loadRiderData().finally(() => setIsRiderDataLoaded(true));
  }, []);

  if (!isRiderDataLoaded) {
    return null;
  }
  return (
    <AppProviders>
      <StackLayout />
      <ToastHost />
    </AppProviders>
  );
}
