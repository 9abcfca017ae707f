import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { TAB_BAR_HEIGHT } from './TabBar';

const TOAST_DURATION_MS = 5000;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);
  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      key={toast.message}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      onDismiss={dismissToast}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT },
  snackbar: { borderRadius: 12 },
});
