import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/theme';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactNode {
  const colors = useColors();
  return (
    <AppText variant="label" role="heading" color={colors.secondaryText} style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 6, paddingTop: 14, paddingBottom: 6 },
});
