import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { StreetView } from '@/core/places/types';
import panoramaPage from '@/generated/panoramaPage.json';
import { useServices } from '@/services/ServicesContext';
import type { WebPageHandle } from '@/services/webPage';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { formatDate } from '@/translations/formatDate';
import { joinDetails } from '@/translations/joinText';

import type { MessageFromPanoramaPage, MessageToPanoramaPage } from './messages';

/** Longer than a request to the API, because a panorama is megabytes. */
export const PICTURE_TIMEOUT_MS = 20_000;

interface StreetViewerProps {
  streetView: StreetView;
  placeName: string;
  /** Must keep its identity between renders. */
  onLoadError: () => void;
}

/** A picture or panorama in the app's own viewer, or a provider's page. */
export function StreetViewer({ streetView, placeName, onLoadError }: StreetViewerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { WebPageHost } = useServices();
  const pageRef = useRef<WebPageHandle>(null);
  const { url, kind, initialYaw, credit, capturedAt } = streetView;
  const [isLoading, setIsLoading] = useState(kind !== 'page');
  const caption = joinDetails(credit, capturedAt && formatDate(t, Date.parse(capturedAt)));

  useEffect(() => {
    if (isLoading) {
      const timeout = setTimeout(onLoadError, PICTURE_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [isLoading, onLoadError]);

  function handleMessage(text: string): void {
    const message: MessageFromPanoramaPage = JSON.parse(text);
    switch (message.type) {
      case 'ready': {
        const isPanorama = kind === 'panorama';
        const reply: MessageToPanoramaPage = { type: 'show', url, isPanorama, initialYaw };
        return pageRef.current?.postMessage(JSON.stringify(reply));
      }
      case 'loaded':
        return setIsLoading(false);
      case 'failed':
        return onLoadError();
    }
  }

  return (
    <View aria-busy={isLoading} style={styles.viewer}>
      <WebPageHost
        ref={pageRef}
        source={kind === 'page' ? { uri: url } : panoramaPage}
        accessibilityLabel={t('places.streetView.label', { name: placeName })}
        onMessage={handleMessage}
        onLoadError={onLoadError}
        style={StyleSheet.absoluteFill}
      />
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator size="large" color={colors.onScrim} aria-label={t('common.loading')} />
        </View>
      )}
      <View style={styles.captions}>
        {!isLoading && kind !== 'page' && (
          <View style={styles.pill}>
            <Icon name="move" size={16} color={colors.onScrim} />
            <AppText variant="label" color={colors.onScrim} maxFontSizeMultiplier={1.4}>
              {t('places.streetView.hint')}
            </AppText>
          </View>
        )}
        {caption !== '' && (
          <View style={[styles.pill, styles.creditPill]}>
            <AppText variant="caption" color={colors.onScrim} maxFontSizeMultiplier={1.4}>
              {caption}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.photoBackground },
  loading: { justifyContent: 'center', backgroundColor: colors.photoBackground },
  captions: { alignItems: 'center', gap: 8, padding: metrics.margin, pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: colors.scrim,
  },
  creditPill: { paddingHorizontal: 8, paddingVertical: 3 },
}));
