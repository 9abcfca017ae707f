import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { getPlaceAddress, type PlaceDetail } from '@/core/places/types';
import { useLanguage } from '@/hooks/useLanguage';
import { openLink } from '@/navigation/openExternal';
import { createThemedStyles, useColors } from '@/theme/theme';

import { FactRow } from './FactRow';
import { OpeningHours } from './OpeningHours';

/** Address, hours, website and phone. Each appears only when it is known. */
export function PlaceFacts({ place }: { place: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const language = useLanguage();
  const address = getPlaceAddress(place)?.[language];
  // For showing a taxi driver or a passer-by.
  const chineseAddress = place.addressZh !== address && place.addressZh;
  const { website, phone } = place;
  const host = website && new URL(website).hostname.replace(/^www\./, '');

  if (!address && !website && !phone && !place.hours && !place.openingIntervals) {
    return null;
  }
  return (
    <View style={styles.facts}>
      {address && (
        <FactRow icon="location-outline">
          <AppText selectable>{address}</AppText>
          {chineseAddress && (
            <AppText selectable color={colors.secondaryText}>
              {chineseAddress}
            </AppText>
          )}
        </FactRow>
      )}
      <OpeningHours place={place} />
      {website && host && (
        <LinkRow
          icon="globe-outline"
          text={host}
          label={t('places.detail.website', { host })}
          url={website}
        />
      )}
      {phone && (
        <LinkRow
          icon="call-outline"
          text={phone}
          label={t('places.detail.call', { phone })}
          url={`tel:${phone.replace(/[^\d+]/g, '')}`}
        />
      )}
    </View>
  );
}

interface LinkRowProps {
  icon: IconName;
  text: string;
  label: string;
  url: string;
}

function LinkRow({ icon, text, label, url }: LinkRowProps): ReactNode {
  const colors = useColors();
  return (
    <FactRow
      icon={icon}
      trailingIcon="open-outline"
      button={{ role: 'link', 'aria-label': label, onPress: () => openLink(url) }}
    >
      <AppText color={colors.brand} numberOfLines={2}>
        {text}
      </AppText>
    </FactRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  facts: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
