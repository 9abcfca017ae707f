import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

export const TAB_BAR_HEIGHT = 58;

export const TABS = [
  { name: 'routes', icon: 'bus' },
  { name: 'nearby', icon: 'locate' },
  { name: 'plan', icon: 'navigate' },
  { name: 'places', icon: 'compass' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  function selectTab(index: number): void {
    const route = state.routes[index];
    // The tab's stack returns to its first screen on this event if the tab is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.brand : colors.secondaryText;
        const label = t(`common.tabs.${name}`);
        const position = t('common.tabPosition', { number: index + 1, total: TABS.length });
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            // iOS has no trait for the role `tab`, so VoiceOver reads this in its place.
            aria-valuetext={Platform.OS === 'ios' ? position : undefined}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: metrics.cardRadius,
    borderTopRightRadius: metrics.cardRadius,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 8px ${colors.shadow}`,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
