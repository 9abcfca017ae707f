import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@/components/common/EmptyState';
import { getPlaceName } from '@/core/places/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import type { PlaceState } from '@/hooks/usePlace';
import { goBack } from '@/navigation/navigate';

import { FailureState } from '../FailureNotice';
import { StreetViewer } from './StreetViewer';

/** The viewer, or the reason why there is nothing to view. */
export function StreetViewContent({ place, failure, reloadPlace }: PlaceState): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasLoadFailed(true), []);

  function retryLoading(): void {
    setHasLoadFailed(false);
    void reloadPlace();
  }

  if (!isOnline || hasLoadFailed || (failure && !place)) {
    return (
      <ScrollView>
        <FailureState failure={failure ?? 'unreachable'} onRetry={retryLoading} />
      </ScrollView>
    );
  }
  if (!place) {
    return <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.fill} />;
  }
  if (!place.streetView) {
    return (
      <ScrollView>
        <EmptyState
          icon="eye-off"
          title={t('places.streetView.unavailable')}
          message={t('places.streetView.unavailableMessage')}
          action={{ label: t('places.streetView.backToPlace'), onPress: goBack }}
        />
      </ScrollView>
    );
  }
  return (
    <StreetViewer
      key={place.streetView.url}
      streetView={place.streetView}
      placeName={getPlaceName(place)[language]}
      onLoadError={handleLoadError}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
