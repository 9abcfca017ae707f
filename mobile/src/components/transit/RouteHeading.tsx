import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RoundButton } from '@/components/common/RoundButton';
import { findOppositePattern } from '@/core/timetable/routeDetail';
import type { Pattern } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { metrics } from '@/theme/metrics';
import { joinDetails, joinPhrases } from '@/translations/joinText';

import { DestinationText } from './DestinationText';
import { RouteBadge } from './RouteBadge';
import { formatOperator, formatRouteTitle } from './routeText';

interface RouteHeadingProps {
  pattern: Pattern;
  /** Ends the secondary line. */
  note?: string;
  onSwitchDirection: (oppositePattern: Pattern) => void;
}

/** The badge, destination, operator and origin, with the direction switch of a two-way route. */
export function RouteHeading({ pattern, note, onSwitchDirection }: RouteHeadingProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const route = timetable.routes[pattern.routeIndex];
  const oppositePattern = findOppositePattern(route, pattern);
  const destination = pattern.destination[language];
  const details = joinDetails(
    formatOperator(language, timetable, route),
    route.isCircular && t('transit.circular'),
    t('transit.route.from', { origin: pattern.origin[language] }),
    note,
  );
  const title = formatRouteTitle(t, language, route, destination);

  return (
    <View style={styles.heading}>
      <RouteBadge route={route} />
      <View accessible role="heading" aria-label={joinPhrases(title, details)} style={styles.text}>
        <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          <DestinationText destination={destination} />
        </AppText>
        <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {details}
        </AppText>
      </View>
      {oppositePattern && (
        <RoundButton
          variant="tonal"
          icon="swap-vertical"
          label={t('transit.route.switchDirection')}
          onPress={() => onSwitchDirection(oppositePattern)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: metrics.margin,
  },
  text: { flex: 1, gap: 1 },
});
