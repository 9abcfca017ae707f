import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowsCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { metrics } from '@/theme/metrics';
import { useColors } from '@/theme/theme';

const TOPICS = [
  { name: 'device', icon: 'phone-portrait' },
  { name: 'server', icon: 'cloud' },
  { name: 'location', icon: 'location' },
  { name: 'speech', icon: 'mic' },
  { name: 'reviews', icon: 'star' },
  { name: 'photos', icon: 'image' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SettingsPage title={t('settings.privacy.title')}>
      <AppText variant="heading" style={styles.summary}>
        {t('settings.privacy.summary')}
      </AppText>
      <RowsCard>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <View style={styles.header}>
              <IconTile name={icon} size={32} />
              <AppText variant="row" role="heading" style={styles.title}>
                {t(`settings.privacy.topics.${name}.title`)}
              </AppText>
            </View>
            <AppText color={colors.secondaryText}>
              {t(`settings.privacy.topics.${name}.text`)}
            </AppText>
          </View>
        ))}
      </RowsCard>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 6, paddingTop: 16, paddingBottom: 12 },
  topic: { gap: 8, padding: metrics.margin },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
