import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'callToAction' | 'text';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The app's button. Its label wraps at large text sizes, which Paper's Button would truncate. */
export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: PillButtonProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.brand, color: colors.onBrand },
    tonal: { backgroundColor: colors.tint, color: colors.brand },
    callToAction: { backgroundColor: colors.callToAction, color: colors.onCallToAction },
    text: { backgroundColor: undefined, color: colors.brand },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator size={16} color={color} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 24,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 20, textAlign: 'center' },
});
