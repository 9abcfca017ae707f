import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getDistanceM, type Coordinate } from '@/core/geo';
import { getPlaceName, type Place } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

import { describeRating, getOtherName } from '../placeText';
import { Stars } from '../reviews/Stars';

const LONG_NAME_LENGTH = 45;

interface PlaceHeadingProps {
  place: Place;
  near: SearchCentre | null;
  userPosition: Coordinate | null;
}

/** The distance is from the search centre, as in the list that the rider came from. */
export function PlaceHeading({ place, near, userPosition }: PlaceHeadingProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const name = getPlaceName(place)[language];
  const otherName = getOtherName(place, language);
  const origin = near ?? userPosition;
  const distanceM = origin ? Math.round(getDistanceM(origin, place)) : 0;
  const distance = formatDistance(t, distanceM);
  const distanceText = near
    ? t('places.detail.awayFrom', { distance, name: near.label[language] })
    : t('places.detail.away', { distance });

  return (
    <View style={styles.heading}>
      <AppText
        variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
        role="heading"
        selectable
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </AppText>
      {otherName && (
        <AppText color={colors.secondaryText} selectable maxFontSizeMultiplier={1.5}>
          {otherName}
        </AppText>
      )}
      <AppText variant="secondary" style={styles.details}>
        {joinDetails(
          t(`places.categories.${place.category}.one`),
          distanceM > 0 && distanceText,
          place.rating === null && t('places.rating.none'),
        )}
      </AppText>
      {place.rating !== null && (
        <View accessible aria-label={describeRating(t, place)} style={styles.line}>
          <Stars rating={place.rating} size={15} />
          <AppText variant="label">{place.rating.toFixed(1)}</AppText>
          <AppText variant="secondary">({place.ratingCount})</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: 16 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 3 },
  details: { marginTop: 3 },
});
