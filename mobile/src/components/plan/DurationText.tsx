import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatDuration } from '@/translations/format';

/** A duration with large figures and small units. */
export function DurationText({ minutes }: { minutes: number }): ReactNode {
  const { t } = useTranslation();
  const parts = formatDuration(t, minutes).split(/(\d+)/).filter(Boolean);
  return (
    <AppText variant="time" maxFontSizeMultiplier={1.5}>
      {parts.map((part, index) =>
        /\d/.test(part) ? (
          part
        ) : (
          <AppText key={index} variant="secondary" maxFontSizeMultiplier={1.5} style={styles.unit}>
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A nested line height would replace that of the figures on Android.
  unit: { lineHeight: undefined },
});
