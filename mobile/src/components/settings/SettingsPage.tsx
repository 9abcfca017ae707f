import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BandLayout } from '@/components/layout/BandLayout';
import { ReminderBanner } from '@/components/reminder/ReminderBanner';
import { metrics } from '@/theme/metrics';

/** A scrolling page on the root stack, where no tab bar covers the home indicator. */
export function SettingsPage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BandLayout title={title} hasBackButton>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 20 }]}>
        {children}
      </ScrollView>
      <ReminderBanner style={{ paddingBottom: insets.bottom }} />
    </BandLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: metrics.margin, paddingTop: 4 },
});
