import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

import { useColors } from '@/theme/theme';

import { ToastHost } from './ToastHost';

interface FullScreenModalProps extends PropsWithChildren {
  /** Called by Android's back button. */
  onRequestClose: () => void;
}

/**
 * Covers the screen while it is mounted. Never unmount it together with a modal inside it: iOS
 * dismisses only the inner one, and the outer one stays on screen, empty.
 */
export function FullScreenModal({ onRequestClose, children }: FullScreenModalProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.background}
      onRequestClose={onRequestClose}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}
