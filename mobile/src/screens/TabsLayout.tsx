import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabBar, TABS } from '@/components/layout/TabBar';
import { ReminderBanner } from '@/components/reminder/ReminderBanner';
import { useReminderTimer } from '@/hooks/useReminderTimer';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export function TabsLayout(): ReactNode {
  const styles = useStyles();
  useReminderTimer();
  return (
    <View style={styles.container}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            <ReminderBanner style={styles.banner} />
            <TabBar {...props} />
          </>
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={`(${name})`} />
        ))}
      </Tabs>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  // The lower edge runs behind the tab bar's rounded corners.
  banner: { marginBottom: -metrics.cardRadius, paddingBottom: metrics.cardRadius },
}));
