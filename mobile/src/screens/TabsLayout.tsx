import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabBar, TABS } from '@/components/layout/TabBar';
import { ReminderBanner } from '@/components/reminder/ReminderBanner';
import { createThemedStyles } from '@/theme/theme';

export function TabsLayout(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <>
            <ReminderBanner />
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
}));
