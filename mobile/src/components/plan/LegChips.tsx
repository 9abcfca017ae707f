import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { getLegMinutes, isRideLeg } from '@/core/journey';
import type { Leg, RideLeg } from '@/core/planner/types';
import { useLanguage } from '@/hooks/useLanguage';

import { getLegRouteNames, isPlatformChange } from './legText';
import { RideChip } from './RideChip';

/** A shorter walk to or from a ride is counted only in the card's totals. */
const MIN_SHOWN_WALK_MINUTES = 2;

function hasChip(leg: Leg): boolean {
  return isRideLeg(leg) || (!isPlatformChange(leg) && getLegMinutes(leg) >= MIN_SHOWN_WALK_MINUTES);
}

/** The legs of an itinerary in one wrapping line. */
export function LegChips({ legs }: { legs: Leg[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const shownLegs = legs.some(isRideLeg) ? legs.filter(hasChip) : legs;

  function formatRideLabel(leg: RideLeg): string {
    const [first, second] = getLegRouteNames(t, leg, language);
    // The line's colour dot and the train icon already say "Line".
    const shortFirst = first.replace(/ Line$/, '');
    return second && leg.route.shortName ? t('plan.routeChoices', { first, second }) : shortFirst;
  }

  return (
    <View style={styles.line}>
      {shownLegs.map((leg, index) => (
        <View key={index} style={styles.leg}>
          {isRideLeg(leg) ? (
            <RideChip route={leg.route} label={formatRideLabel(leg)} />
          ) : (
            <View style={styles.walk}>
              <Icon name="walk" size={17} />
              <AppText variant="secondary">{getLegMinutes(leg)}</AppText>
            </View>
          )}
          {index < shownLegs.length - 1 && <Icon name="chevron-forward" size={12} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 3, rowGap: 6 },
  leg: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 3 },
  walk: { flexDirection: 'row', alignItems: 'center' },
});
