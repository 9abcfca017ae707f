import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Touchable } from '@/components/common/Touchable';
import {
  formatLegFare,
  formatRouteWithVehicle,
  formatStopCount,
  getLegRouteNames,
} from '@/components/plan/legText';
import { RideChip } from '@/components/plan/RideChip';
import { GetOffReminderButton } from '@/components/reminder/GetOffReminderButton';
import { getLegMinutes } from '@/core/journey';
import type { RideLeg } from '@/core/planner/types';
import { formatClockTime, MS_PER_MINUTE } from '@/core/time';
import { useLanguage } from '@/hooks/useLanguage';
import { openRoute } from '@/navigation/navigate';
import { useColors } from '@/theme/theme';
import { formatDuration } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

import { TimelineStep } from './TimelineStep';

/** On a more frequent route, missing a departure costs too little to mention. */
const MIN_SHOWN_HEADWAY_MS = 10 * MS_PER_MINUTE;

interface RideStepProps extends PropsWithChildren {
  leg: RideLeg;
  hasReminderButton: boolean;
}

/** A ride from its boarding stop, with its live status as `children`. It expands to its stops. */
export function RideStep({ leg, hasReminderButton, children }: RideStepProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const color = colors.mode[leg.mode];
  const [routeName, ...alternativeNames] = getLegRouteNames(t, leg, language);
  const towards = t('plan.itinerary.towards', { name: leg.pattern.destination[language] });
  const duration = formatDuration(t, getLegMinutes(leg));
  const summary = joinDetails(formatStopCount(t, leg), duration, formatLegFare(t, leg));
  const passedStopTimes = leg.stopTimes.slice(1, -1);

  function showRoute(): void {
    openRoute({ routeId: leg.route.id, direction: leg.pattern.direction, stopId: leg.fromStop.id });
  }

  return (
    <>
      <TimelineStep
        timeMs={leg.startMs}
        color={color}
        line="solid"
        title={leg.fromStop.name[language]}
      >
        <Touchable
          aria-label={`${formatRouteWithVehicle(t, leg.route, language)} ${towards}`}
          accessibilityHint={t('plan.itinerary.showRoute')}
          onPress={showRoute}
          style={styles.route}
        >
          <RideChip route={leg.route} label={routeName} />
          <AppText style={styles.text}>{towards}</AppText>
        </Touchable>
        {alternativeNames.length > 0 && (
          <AppText variant="secondary">
            {t('plan.itinerary.alsoServedBy', { routes: alternativeNames.join(', ') })}
          </AppText>
        )}
        {leg.nextDepartureMs !== null &&
          leg.nextDepartureMs - leg.startMs >= MIN_SHOWN_HEADWAY_MS && (
            <AppText variant="secondary">
              {t('plan.itinerary.nextDeparture', { time: formatClockTime(leg.nextDepartureMs) })}
            </AppText>
          )}
        {children}
        {leg.isLastDeparture && (
          <Notice severity="warning" icon="moon" message={t('plan.itinerary.lastDeparture')} />
        )}
        <View style={styles.summaryRow}>
          {passedStopTimes.length > 0 ? (
            <Touchable
              aria-label={summary}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.summary}
            >
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
              <AppText variant="secondary" style={styles.text}>
                {summary}
              </AppText>
            </Touchable>
          ) : (
            <AppText variant="secondary" style={styles.summary}>
              {summary}
            </AppText>
          )}
          {hasReminderButton && (
            <GetOffReminderButton
              pattern={leg.pattern}
              fromSeq={leg.fromSeq}
              toSeq={leg.toSeq}
              boardingTimeMs={leg.startMs}
            />
          )}
        </View>
      </TimelineStep>
      {isExpanded &&
        passedStopTimes.map(({ stop, timeMs }, index) => (
          <TimelineStep
            key={index}
            timeMs={timeMs}
            color={color}
            line="solid"
            title={stop.name[language]}
            isMinor
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  route: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 6,
    paddingVertical: 4,
  },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
