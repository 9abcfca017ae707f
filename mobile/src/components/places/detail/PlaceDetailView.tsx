import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { RoundButton } from '@/components/common/RoundButton';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from '@/components/layout/FloatingHeader';
import { ScreenStatusBar } from '@/components/layout/ScreenStatusBar';
import { getPlaceName, type PlaceDetail } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toastStore';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { PlaceRefreshControl } from '../PlaceRefreshControl';
import { createPlaceMessage } from '../placeText';
import { Reviews } from '../reviews/Reviews';
import { NearestStops } from './NearestStops';
import { PhotoCarousel } from './PhotoCarousel';
import { PlaceActions } from './PlaceActions';
import { PlaceFacts } from './PlaceFacts';
import { PlaceHeading } from './PlaceHeading';
import { PlaceMapPreview } from './PlaceMapPreview';

/** The height of the photos or map at the top, including the part under the sheet's corners. */
export function useCoverHeight(): number {
  return Math.round(useWindowDimensions().height * 0.37);
}

interface PlaceDetailViewProps {
  place: PlaceDetail;
  near: SearchCentre | null;
  /** Says that `place` is a saved copy. */
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function PlaceDetailView({
  place,
  near,
  notice,
  onRefresh,
}: PlaceDetailViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { share } = useServices();
  const { position } = useCurrentLocation();
  const insets = useSafeAreaInsets();
  const coverHeight = useCoverHeight();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const headerHeight = insets.top + FLOATING_HEADER_HEIGHT;
  const name = getPlaceName(place)[language];
  const photos = place.photos.filter(({ url }) => !failedUrls.includes(url));
  const isOverPhoto = photos.length > 0 && !isCoverHidden;

  function sharePlace(): void {
    share
      .share({ title: name, message: createPlaceMessage(t, language, place) })
      .catch(() => showToast({ message: t('places.detail.shareFailed') }));
  }

  function reloadWithPhotos(): Promise<unknown> {
    setFailedUrls([]);
    return onRefresh();
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOverDark={isOverPhoto} />
      <ScrollView
        // The review form's modal is a descendant, and its buttons must work with the keyboard open.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsCoverHidden(contentOffset.y > coverHeight - metrics.sheetRadius - headerHeight)
        }
        refreshControl={
          <PlaceRefreshControl onRefresh={reloadWithPhotos} progressViewOffset={insets.top} />
        }
      >
        {photos.length > 0 ? (
          <PhotoCarousel
            // A different set of photos starts again at the first.
            key={photos.length}
            photos={photos}
            placeName={name}
            height={coverHeight}
            onLoadError={({ url }) => setFailedUrls((urls) => [...urls, url])}
          />
        ) : (
          <PlaceMapPreview place={place} userPosition={position} height={coverHeight} />
        )}
        <View style={styles.sheet}>
          <PlaceHeading place={place} near={near} userPosition={position} />
          {notice && <View style={styles.notice}>{notice}</View>}
          <PlaceActions place={place} near={near} userPosition={position} />
          <PlaceFacts place={place} />
          <Reviews place={place} />
          <NearestStops lat={place.lat} lon={place.lon} />
        </View>
      </ScrollView>
      {isCoverHidden && (
        <View aria-hidden style={[styles.bar, { height: headerHeight, paddingTop: insets.top }]}>
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </AppText>
        </View>
      )}
      <FloatingHeader>
        <RoundButton
          variant="floating"
          icon="share-outline"
          label={t('common.share')}
          onPress={sharePlace}
        />
      </FloatingHeader>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  sheet: {
    gap: 16,
    marginTop: -metrics.sheetRadius,
    paddingVertical: 18,
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
  },
  notice: { marginHorizontal: 16, marginVertical: -4 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: metrics.touchTarget + 2 * metrics.margin,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
