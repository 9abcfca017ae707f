import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { getReminderStatus } from '@/core/reminder/reminder';
import { useLanguage } from '@/hooks/useLanguage';
import { getNowMs } from '@/services/clock';
import { stopReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { useReminderStore, type ActiveReminder } from '@/stores/reminderStore';
import { useColors } from '@/theme/theme';

interface ReminderBannerProps {
  style: StyleProp<ViewStyle>;
}

/** The active reminder, at the foot of the screen. */
export function ReminderBanner({ style }: ReminderBannerProps): ReactNode {
  const active = useReminderStore((state) => state.active);
  return active && <ActiveBanner active={active} style={style} />;
}

function ActiveBanner({
  active,
  style,
}: ReminderBannerProps & { active: ActiveReminder }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const colors = useColors();
  const stop = active.stopName[useLanguage()];
  const { basis, remainingStopCount, hasAlerted } = getReminderStatus(active.reminder, getNowMs());

  const backgroundColor = hasAlerted ? colors.callToAction : colors.band;
  const color = hasAlerted ? colors.onCallToAction : colors.onBand;
  const detail = hasAlerted
    ? t(`reminder.banner.getReady.${basis}`)
    : t(`reminder.banner.remaining.${basis}`, { count: remainingStopCount });

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={basis === 'time' ? 'timer-outline' : 'notifications'} size={22} color={color} />
      <View accessible role="status" aria-live="polite" style={styles.text}>
        <AppText variant="label" color={color} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {t(hasAlerted ? 'reminder.banner.nextStop' : 'reminder.banner.title', { stop })}
        </AppText>
        <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.4}>
          {detail}
        </AppText>
      </View>
      <RoundButton
        icon="close"
        label={t('reminder.cancel')}
        color={color}
        onPress={() => void stopReminder(services)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 18,
    paddingRight: 6,
  },
  text: { flex: 1, paddingVertical: 9 },
});
