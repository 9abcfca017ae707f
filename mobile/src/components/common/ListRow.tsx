import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { metrics } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The row as one sentence, for screen readers. */
  label: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  label,
  ...pressableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable aria-label={label} {...pressableProps} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: metrics.rowHeight,
    paddingHorizontal: metrics.margin,
    paddingVertical: 9,
  },
  text: { flex: 1, gap: 1 },
});
