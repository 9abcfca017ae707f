import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MODE_ICONS } from '@/components/transit/modeIcons';
import type { Route } from '@/core/timetable/types';
import { createThemedStyles, useColors } from '@/theme/theme';

/** A ride in its mode's colour, with a railway's line colour as a dot. */
export function RideChip({ route, label }: { route: Route; label: string }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.chip, { backgroundColor: colors.mode[route.mode] }]}>
      <Icon name={MODE_ICONS[route.mode]} size={14} color={colors.onMode} />
      {route.color && <View style={[styles.lineDot, { backgroundColor: route.color }]} />}
      <AppText variant="label" color={colors.onMode} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
  },
  lineDot: { width: 11, height: 11, borderRadius: 6, borderWidth: 1.5, borderColor: colors.onMode },
  label: { flexShrink: 1 },
}));
