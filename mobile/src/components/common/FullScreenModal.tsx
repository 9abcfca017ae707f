import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

import { useColors } from '@/theme/theme';

interface FullScreenModalProps extends PropsWithChildren {
  /** Called by Android's back button. */
  onRequestClose: () => void;
}

/**
 * Covers the screen while it is mounted. Never unmount it together with a modal inside it: iOS
 * dismisses only the inner one, and the outer one stays on screen, empty.
 */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.background}
      {...props}
    />
  );
}
