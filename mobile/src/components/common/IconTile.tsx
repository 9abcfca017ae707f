import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  /** `#RRGGBB`; defaults to the brand colour. */
  color?: string;
  size?: number;
}

const TINT_ALPHA = '22';

/** An icon on a rounded square of its own tint, to lead a row. */
export function IconTile({ name, color, size = 40 }: IconTileProps): ReactNode {
  const colors = useColors();
  const iconColor = color ?? colors.brand;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: iconColor + TINT_ALPHA }]}>
      <Icon name={name} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
