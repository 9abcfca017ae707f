import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { ToastHost } from './ToastHost';

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
}

/** A short task or choice that rises over the screen. It is open while it is mounted. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + metrics.margin }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <RoundButton
              icon="close"
              label={t('common.close')}
              color={colors.secondaryText}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 20 },
  title: { flex: 1, paddingVertical: 8 },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 20 },
}));
