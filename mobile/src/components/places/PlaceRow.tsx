import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getOpeningStatus } from '@/core/places/openingHours';
import { getPlaceAddress, getPlaceName, type Place } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { openPlace } from '@/navigation/navigate';
import { getNowMs } from '@/services/clock';
import { useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';
import { DETAIL_SEPARATOR, joinDetails, joinPhrases } from '@/translations/joinText';

import { CATEGORY_ICONS } from './categoryIcons';
import { describeRating, formatOpeningStatus } from './placeText';

interface PlaceRowProps {
  place: Place;
  distanceM: number | null;
  /** The search centre, unless it is the current location. */
  near: SearchCentre | null;
  /** Tells the branches of a chain apart. */
  shouldShowAddress?: boolean;
}

export function PlaceRow({ place, distanceM, near, shouldShowAddress }: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const name = getPlaceName(place)[language];
  const address = shouldShowAddress && getPlaceAddress(place)?.[language];
  const category = t(`places.categories.${place.category}.one`);
  const distance = distanceM !== null && formatDistance(t, distanceM);
  const status = getOpeningStatus(place, getNowMs());
  const opening = status && formatOpeningStatus(t, colors, status);

  return (
    <ListRow
      label={joinPhrases(
        name,
        category,
        distance,
        describeRating(t, place),
        opening?.state,
        address,
      )}
      title={name}
      subtitle={
        <>
          {joinDetails(category, isLargeText && distance)}
          {DETAIL_SEPARATOR}
          {place.rating === null ? (
            t('places.rating.none')
          ) : (
            <>
              <Icon name="star" size={12} color={colors.star} />
              <AppText variant="secondary" color={colors.text} style={styles.emphasis}>
                {` ${place.rating.toFixed(1)}`}
              </AppText>
              {` (${place.ratingCount})`}
            </>
          )}
          {opening && (
            <>
              {DETAIL_SEPARATOR}
              <AppText variant="secondary" color={opening.color} style={styles.emphasis}>
                {opening.state}
              </AppText>
            </>
          )}
          {address && `\n${address}`}
        </>
      }
      leading={
        <IconTile name={CATEGORY_ICONS[place.category]} color={colors.category[place.category]} />
      }
      trailing={
        !isLargeText &&
        distance && (
          <AppText variant="label" color={colors.secondaryText} maxFontSizeMultiplier={1.4}>
            {distance}
          </AppText>
        )
      }
      onPress={() => openPlace(place.id, near)}
    />
  );
}

const styles = StyleSheet.create({
  emphasis: { fontWeight: '600' },
});
