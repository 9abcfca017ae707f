import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '@/theme/theme';

export function StackLayout(): ReactNode {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
