import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  severity?: 'info' | 'warning' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline banner: offline, a service alert, a failed request. */
export function Notice({
  message,
  severity = 'info',
  icon,
  action,
  style,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, color } = {
    info: { backgroundColor: colors.tint, color: colors.brand },
    warning: { backgroundColor: colors.warningTint, color: colors.warning },
    error: { backgroundColor: colors.dangerTint, color: colors.danger },
  }[severity];
  useAnnouncement(severity === 'error' ? message : undefined);
  const defaultIcon = severity === 'info' ? 'information-circle' : 'warning';

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon ?? defaultIcon} size={17} color={color} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  message: { flex: 1, paddingVertical: 9, fontWeight: '500' },
  action: { maxWidth: '40%', justifyContent: 'center' },
});
