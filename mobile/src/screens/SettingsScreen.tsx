import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, RowsCard } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ClearDataSheet } from '@/components/settings/ClearDataSheet';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { TimetableCard } from '@/components/settings/TimetableCard';
import { openCredits, openPrivacy } from '@/navigation/navigate';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { useColors } from '@/theme/theme';
import { joinPhrases } from '@/translations/joinText';

const LANGUAGES = [null, 'en', 'zh'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const settings = useSettingsStore();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <SettingsPage title={t('common.settings')}>
      <SectionTitle>{t('settings.language.title')}</SectionTitle>
      <Card style={styles.choice}>
        <SegmentedControl
          segments={LANGUAGES.map((value) => ({
            value,
            label: t(`settings.language.${value ?? 'system'}`),
          }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </Card>

      <SectionTitle>{t('settings.theme.title')}</SectionTitle>
      <Card style={styles.choice}>
        <SegmentedControl
          segments={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Card>

      <SectionTitle>{t('settings.timetable.title')}</SectionTitle>
      <TimetableCard />

      <SectionTitle>{t('settings.about')}</SectionTitle>
      <RowsCard>
        <SettingsRow name="credits" icon="heart" onPress={openCredits} />
        <SettingsRow name="privacy" icon="shield-checkmark" onPress={openPrivacy} />
        <SettingsRow
          name="clearData"
          icon="trash"
          color={colors.danger}
          onPress={() => setIsConfirmingClear(true)}
        />
      </RowsCard>

      <AppText variant="secondary" style={styles.version}>
        {t('common.appName')} · {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {isConfirmingClear && <ClearDataSheet onClose={() => setIsConfirmingClear(false)} />}
    </SettingsPage>
  );
}

interface SettingsRowProps {
  name: 'credits' | 'privacy' | 'clearData';
  icon: IconName;
  color?: string;
  onPress: () => void;
}

function SettingsRow({ name, icon, color, onPress }: SettingsRowProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`settings.${name}.title`);
  const summary = t(`settings.${name}.summary`);
  return (
    <ListRow
      title={title}
      subtitle={summary}
      label={joinPhrases(title, summary)}
      leading={<IconTile name={icon} color={color} />}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  choice: { padding: 8 },
  version: { marginTop: 18, textAlign: 'center' },
});
