import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FilterChips, type Chip } from '@/components/common/FilterChips';
import { SearchField } from '@/components/common/SearchField';
import { BandLayout } from '@/components/layout/BandLayout';
import { NearbyList } from '@/components/nearby/NearbyList';
import { NoPosition } from '@/components/nearby/NoPosition';
import { MODE_ICONS } from '@/components/transit/modeIcons';
import { isInHongKong } from '@/core/geo';
import type { Mode } from '@/core/timetable/types';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { metrics } from '@/theme/metrics';

const MODES: Mode[] = ['bus', 'rail', 'tram', 'ferry'];

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  // A link to a stop mounts this screen beneath it, which must not raise the permission prompt.
  const { status, position } = useCurrentLocation({ shouldRequestPermission: useIsFocused() });
  const [typedKeyword, setTypedKeyword] = useState('');
  const [mode, setMode] = useState<Mode | null>(null);
  const [isRunningOnly, setIsRunningOnly] = useState(false);
  const keyword = useDebouncedValue(typedKeyword);
  const filter = useMemo(() => ({ keyword, mode }), [keyword, mode]);
  const localPosition = position && isInHongKong(position) ? position : null;
  const hasFilters = localPosition !== null || status === 'locating';

  function clearChips(): void {
    setMode(null);
    setIsRunningOnly(false);
  }

  function clearFilter(): void {
    setTypedKeyword('');
    clearChips();
  }

  const chips: Chip[] = [
    { label: t('common.all'), isSelected: mode === null && !isRunningOnly, onPress: clearChips },
    {
      label: t('transit.nearby.runningNow'),
      isSelected: isRunningOnly,
      onPress: () => setIsRunningOnly(!isRunningOnly),
    },
    ...MODES.map((value) => ({
      label: t(`common.modes.${value}`),
      icon: MODE_ICONS[value],
      isSelected: mode === value,
      onPress: () => setMode(mode === value ? null : value),
    })),
  ];

  return (
    <BandLayout
      title={t('common.tabs.nearby')}
      bandContent={
        hasFilters && (
          <Card>
            <SearchField
              label={t('transit.nearby.field')}
              value={typedKeyword}
              onChangeText={setTypedKeyword}
            />
          </Card>
        )
      }
    >
      {hasFilters && (
        <View style={styles.chips}>
          <FilterChips chips={chips} />
        </View>
      )}
      {localPosition ? (
        // A new filter starts at the top.
        <NearbyList
          key={`${mode} ${keyword} ${isRunningOnly}`}
          position={localPosition}
          filter={filter}
          isRunningOnly={isRunningOnly}
          onClearFilter={clearFilter}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <NoPosition reason={status === 'located' ? 'outsideHongKong' : status} />
        </ScrollView>
      )}
    </BandLayout>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: 10 },
  content: { padding: metrics.margin },
});
