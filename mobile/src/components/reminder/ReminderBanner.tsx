import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { getReminderStatus } from '@/core/reminder/reminder';
import { useLanguage } from '@/hooks/useLanguage';
import { getNowMs } from '@/services/clock';
import { stopReminder, updateReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { useReminderStore, type ActiveReminder } from '@/stores/reminderStore';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

const UPDATE_INTERVAL_MS = 5000;

/** The active reminder, above the tab bar. */
export function ReminderBanner(): ReactNode {
  const active = useReminderStore((state) => state.active);
  return active && <ActiveBanner active={active} />;
}

function ActiveBanner({ active }: { active: ActiveReminder }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const colors = useColors();
  const styles = useStyles();
  const stop = active.stopName[useLanguage()];
  const { basis, remainingStopCount, hasAlerted } = getReminderStatus(active.reminder, getNowMs());

  // Underground no position arrives, so time alone moves the reminder on and ends it.
  useEffect(() => {
    const interval = setInterval(() => void updateReminder(services, []), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [services]);

  const backgroundColor = hasAlerted ? colors.callToAction : colors.band;
  const color = hasAlerted ? colors.onCallToAction : colors.onBand;
  const detail = hasAlerted
    ? t(`reminder.banner.getReady.${basis}`)
    : t(`reminder.banner.remaining.${basis}`, { count: remainingStopCount });

  return (
    <View style={[styles.banner, { backgroundColor }]}>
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

const useStyles = createThemedStyles(() => ({
  // The lower edge runs behind the tab bar's rounded corners.
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: -metrics.cardRadius,
    paddingBottom: metrics.cardRadius,
    paddingLeft: 18,
    paddingRight: 6,
  },
  text: { flex: 1, paddingVertical: 9 },
}));
