import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function StackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
