import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/theme/theme';

interface BandMenuButtonProps {
  icon: IconName;
  label: string;
  accessibilityHint: string;
  onPress: () => void;
}

/** A band title that opens a choice, such as "Depart now". */
export function BandMenuButton({ icon, label, ...buttonProps }: BandMenuButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={label} {...buttonProps} style={styles.button}>
      <Icon name={icon} color={colors.onBand} />
      <AppText
        variant="heading"
        color={colors.onBand}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.onBand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
