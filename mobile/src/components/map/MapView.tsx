import { useImperativeHandle, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import mapPage from '@/generated/mapPage.json';
import { useServices } from '@/services/ServicesContext';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import type { MapViewProps } from './types';
import { useMapPage } from './useMapPage';
import { useMapScene } from './useMapScene';

export function MapView({ ref, ...props }: MapViewProps): ReactNode {
  const { accessibilityLabel, attributionInset, isInteractive = true, style } = props;
  const { t } = useTranslation();
  const { WebPageHost } = useServices();
  const styles = useStyles();
  const scene = useMapScene(props);
  const { pageRef, status, handleMessage, captureImage } = useMapPage(scene, props);

  useImperativeHandle(ref, () => ({ captureImage }));

  return (
    <View
      aria-busy={status === 'drawing'}
      style={[styles.map, !isInteractive && styles.inert, style]}
    >
      <WebPageHost
        ref={pageRef}
        source={mapPage}
        accessibilityLabel={accessibilityLabel}
        onMessage={handleMessage}
        style={StyleSheet.absoluteFill}
      />
      {status === 'unsupported' && (
        <View style={[styles.visibleArea, scene.insets]}>
          <Notice icon="map" message={t('map.unsupported')} />
        </View>
      )}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={[styles.attribution, { bottom: attributionInset ?? scene.insets.bottom }]}
      >
        {t('map.attribution')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { backgroundColor: colors.map.land, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  visibleArea: {
    position: 'absolute',
    left: metrics.margin,
    right: metrics.margin,
    justifyContent: 'center',
  },
  attribution: {
    position: 'absolute',
    right: metrics.margin,
    marginBottom: 5,
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: colors.map.attribution,
    color: colors.map.label,
    fontSize: 10,
    fontWeight: '400',
    pointerEvents: 'none',
  },
}));
