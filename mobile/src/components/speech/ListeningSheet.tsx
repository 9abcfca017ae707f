import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ModalSheet } from '@/components/common/ModalSheet';
import { PillButton } from '@/components/common/PillButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { useSpeechRecognition } from '@/hooks/useSpeechRecognition';
import type { SpeechLocale } from '@/services/speech';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { createThemedStyles, useColors } from '@/theme/theme';

const SPEECH_LOCALES: SpeechLocale[] = ['zh-HK', 'zh-CN', 'en-US'];

interface ListeningSheetProps {
  onTranscript: (transcript: string) => void;
  onClose: () => void;
}

export function ListeningSheet({ onTranscript, onClose }: ListeningSheetProps): ReactNode {
  const { t } = useTranslation();
  const defaultLocale = useLanguage() === 'zh' ? 'zh-HK' : 'en-US';
  const locale = useSettingsStore((settings) => settings.speechLocale) ?? defaultLocale;
  const [attemptCount, setAttemptCount] = useState(0);

  return (
    <ModalSheet title={t('locations.speech.title')} onClose={onClose}>
      <ListeningAttempt
        key={`${locale} ${attemptCount}`}
        locale={locale}
        onTranscript={onTranscript}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
      <SegmentedControl
        segments={SPEECH_LOCALES.map((value) => ({
          value,
          label: t(`locations.speech.locales.${value}`),
        }))}
        value={locale}
        onChange={(speechLocale) => updateSettings({ speechLocale })}
      />
    </ModalSheet>
  );
}

interface ListeningAttemptProps {
  locale: SpeechLocale;
  onTranscript: (transcript: string) => void;
  onRetry: () => void;
}

function ListeningAttempt({ locale, onTranscript, onRetry }: ListeningAttemptProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { partialTranscript, hasFailed } = useSpeechRecognition(locale, onTranscript);

  useAnnouncement(hasFailed ? t('locations.speech.notRecognised') : undefined);

  return (
    <View style={styles.attempt}>
      <View style={[styles.microphone, !hasFailed && styles.activeMicrophone]}>
        <Icon
          name={hasFailed ? 'mic-off' : 'mic'}
          size={34}
          color={hasFailed ? colors.secondaryText : colors.onBrand}
        />
      </View>
      <AppText variant="heading" aria-live="polite" style={styles.status}>
        {hasFailed
          ? t('locations.speech.notRecognised')
          : partialTranscript || t('locations.speech.listening')}
      </AppText>
      {hasFailed && !isOnline && (
        <AppText variant="secondary" style={styles.status}>
          {t('locations.speech.offline')}
        </AppText>
      )}
      {hasFailed && <PillButton label={t('common.retry')} icon="mic" onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attempt: { minHeight: 220, alignItems: 'center', justifyContent: 'center', gap: 14 },
  microphone: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 52,
    backgroundColor: colors.field,
  },
  activeMicrophone: { borderWidth: 14, borderColor: colors.tint, backgroundColor: colors.brand },
  status: { textAlign: 'center' },
}));
