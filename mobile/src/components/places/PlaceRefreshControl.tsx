import { useState, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useColors } from '@/theme/theme';

interface PlaceRefreshControlProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** Spins only for a reload that the rider pulled for. Android passes the list in as `children`. */
export function PlaceRefreshControl({ onRefresh, ...props }: PlaceRefreshControlProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      // Offline, the reload waits until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
