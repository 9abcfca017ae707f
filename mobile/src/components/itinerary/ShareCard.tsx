import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { createThemedStyles, useColors } from '@/theme/theme';

import type { ItineraryMessage } from './itineraryMessage';

const CARD_WIDTH = 360;

interface ShareCardProps {
  message: ItineraryMessage;
  mapImageUri: string;
  onLoad: () => void;
  ref: Ref<View>;
}

/**
 * The shared picture, laid out off screen. It repeats the steps, because LINE on Android drops the
 * text that accompanies an image.
 */
export function ShareCard({ message, mapImageUri, onLoad, ref }: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.header}>
          <AppText variant="heading" color={colors.onBand} allowFontScaling={false}>
            {message.title}
          </AppText>
          <AppText variant="secondary" color={colors.onBandSecondary} allowFontScaling={false}>
            {message.summaryLines.join('\n')}
          </AppText>
        </View>
        <Image
          testID="share-card-map"
          source={{ uri: mapImageUri }}
          fadeDuration={0}
          onLoad={onLoad}
          style={styles.map}
        />
        <View style={styles.steps}>
          {message.steps.map(({ time, description }, index) => (
            <View key={index} style={styles.step}>
              <AppText variant="label" allowFontScaling={false} style={styles.time}>
                {time}
              </AppText>
              <AppText
                variant="secondary"
                color={colors.text}
                allowFontScaling={false}
                style={styles.description}
              >
                {description}
              </AppText>
            </View>
          ))}
          <AppText variant="label" color={colors.brand} allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offScreen: { position: 'absolute', top: 0, left: -2 * CARD_WIDTH },
  card: { width: CARD_WIDTH, backgroundColor: colors.card },
  header: { gap: 4, padding: 16, backgroundColor: colors.band },
  map: { width: CARD_WIDTH, height: (CARD_WIDTH * 2) / 3 },
  steps: { gap: 8, padding: 16 },
  step: { flexDirection: 'row', gap: 10 },
  time: { fontVariant: ['tabular-nums'] },
  description: { flex: 1 },
}));
