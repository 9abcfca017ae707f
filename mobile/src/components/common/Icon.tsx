import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { useColors } from '@/theme/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors.secondaryText} aria-hidden />;
}
