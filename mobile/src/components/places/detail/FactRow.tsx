import type { PropsWithChildren, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles } from '@/theme/theme';

interface FactRowProps extends PropsWithChildren {
  icon: IconName;
  trailingIcon?: IconName;
  /** Makes the row pressable. */
  button?: Pick<PressableProps, 'role' | 'aria-label' | 'aria-expanded' | 'onPress'>;
}

export function FactRow({ icon, trailingIcon, button, children }: FactRowProps): ReactNode {
  const styles = useStyles();
  const Container = button ? Touchable : View;
  return (
    <Container {...button} style={styles.row}>
      <Icon name={icon} />
      <View style={styles.content}>{children}</View>
      {trailingIcon && <Icon name={trailingIcon} size={16} />}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 50,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  content: { flex: 1 },
}));
