import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dismissToast, registerToastHost, useToastStore } from '@/stores/toastStore';

const TOAST_DURATION_MS = 5000;

/**
 * Shows the toast, `bottomOffset` above the safe area. A modal covers the app's host, so each modal
 * has its own, and only the host that was mounted last shows the toast.
 */
export function ToastHost({ bottomOffset = 0 }: { bottomOffset?: number }): ReactNode {
  const hostId = useId();
  const toast = useToastStore(({ toast, hostIds }) => (hostIds.at(-1) === hostId ? toast : null));
  useEffect(() => registerToastHost(hostId), [hostId]);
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
      wrapperStyle={{ bottom: bottomOffset }}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: 12 },
});
