import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** An icon above its label. The tiles of a row share its width. */
export function ActionTile({
  icon,
  label,
  isPrimary = false,
  onPress,
}: ActionTileProps): ReactNode {
  const colors = useColors();
  const color = isPrimary ? colors.onBrand : colors.brand;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isPrimary ? colors.brand : colors.tint }]}
    >
      <Icon name={icon} size={21} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: 14,
  },
  label: { fontSize: 12, lineHeight: 15, letterSpacing: -0.2, textAlign: 'center' },
});
