import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { Photo } from '@/core/places/types';
import { openLink } from '@/navigation/openExternal';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { joinDetails } from '@/translations/joinText';

/** A drag must go this far sideways to change the photo; a vertical one scrolls the screen. */
const SWIPE_THRESHOLD: [number, number] = [-10, 10];
/** How far ahead a swipe's velocity is projected to choose the nearest photo. */
const MOMENTUM_DURATION_SECONDS = 0.2;

/** Wikimedia refuses a generic user agent. Android's is OkHttp's own; iOS's names the app. */
function getPhotoHeaders(): Record<string, string> | undefined {
  const userAgent = `DimGo/${Constants.expoConfig?.version}`;
  return Platform.OS === 'android' ? { 'User-Agent': userAgent } : undefined;
}

interface PhotoCarouselProps {
  photos: Photo[];
  placeName: string;
  height: number;
  onLoadError: (photo: Photo) => void;
}

export function PhotoCarousel({
  photos,
  placeName,
  height,
  onLoadError,
}: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  const photoCount = photos.length;

  return (
    <View style={[styles.container, { height }]}>
      <Carousel
        data={photos}
        keyExtractor={(photo) => photo.url}
        loop={false}
        // The default mode turns back after a slow drag, however far it went.
        snapMode="nearest"
        snapMomentum={MOMENTUM_DURATION_SECONDS}
        scrollEnabled={photoCount > 1}
        renderWindowSize={3}
        itemSize={width}
        style={{ width, height }}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX(SWIPE_THRESHOLD)}
        onSnapToItem={setPhotoIndex}
        renderItem={({ item, index }) => (
          <Image
            accessible
            accessibilityLabel={t('places.detail.photo', {
              name: placeName,
              position: index + 1,
              photoCount,
            })}
            source={{ uri: item.url, headers: getPhotoHeaders() }}
            transition={150}
            draggable={false}
            onError={() => onLoadError(item)}
            style={StyleSheet.absoluteFill}
          />
        )}
      />
      <StatusBarShade />
      <View style={styles.captions}>
        <PhotoCredit photo={photos[photoIndex]} />
        {photoCount > 1 && <Caption text={`${photoIndex + 1} / ${photoCount}`} />}
      </View>
    </View>
  );
}

/** Keeps the status bar's white text readable over a bright sky. */
function StatusBarShade(): ReactNode {
  const { photoBackground } = useColors();
  const styles = useStyles();
  const height = useSafeAreaInsets().top + 48;
  return (
    <View style={styles.shade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarShade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={photoBackground} stopOpacity={0.55} />
            <Stop offset="1" stopColor={photoBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarShade)" />
      </Svg>
    </View>
  );
}

function PhotoCredit({ photo: { author, licence, pageUrl } }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const credit = joinDetails(author ?? t('places.detail.defaultPhotoCredit'), licence);
  return (
    <Touchable
      role="link"
      aria-label={t('places.detail.photoCredit', { credit })}
      disabled={!pageUrl}
      onPress={() => pageUrl && openLink(pageUrl)}
      style={styles.credit}
    >
      <Caption text={credit} />
    </Touchable>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.caption}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.tint },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  captions: {
    position: 'absolute',
    left: metrics.margin,
    right: metrics.margin,
    bottom: metrics.sheetRadius + 8,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  credit: { flexShrink: 1, alignItems: 'flex-start', justifyContent: 'flex-end' },
  caption: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.scrim,
    color: colors.onScrim,
    fontWeight: '500',
    overflow: 'hidden',
  },
}));
