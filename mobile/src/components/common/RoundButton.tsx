import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';

import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

import type { IconName } from './Icon';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` sits over a map or photo. */
  variant?: 'plain' | 'tonal' | 'floating';
  color?: string;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
}: RoundButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <IconButton
      icon={icon}
      size={22}
      iconColor={color ?? (variant === 'floating' ? colors.text : colors.brand)}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    borderRadius: metrics.touchTarget / 2,
    margin: 0,
  },
  plain: {},
  tonal: { backgroundColor: colors.tint },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
