import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY, typography } from '@/theme/metrics';
import { useColors } from '@/theme/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the text colour, or the secondary one for the `secondary` variant. */
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'secondary' ? colors.secondaryText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text, typography[variant], { color: color ?? defaultColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
});
