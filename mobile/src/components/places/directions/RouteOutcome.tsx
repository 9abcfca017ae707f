import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { DurationText } from '@/components/plan/DurationText';
import { isInHongKong } from '@/core/geo';
import type { StreetRoute, TravelMode } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import { formatClockTime, MS_PER_MINUTE } from '@/core/time';
import type { ChosenCentre } from '@/hooks/useChosenCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { useNowMs } from '@/hooks/useNowMs';
import { useTabNavigation } from '@/navigation/useTabNavigation';
import { useColors } from '@/theme/theme';
import { formatDistance, formatDuration } from '@/translations/format';
import { joinPhrases } from '@/translations/joinText';

import { FailureNotice } from '../FailureNotice';
import type { Directions } from './useDirections';

/** A longer route also offers the journey planner. */
const MAX_SHORT_ROUTE_MINUTES = 30;

interface RouteOutcomeProps {
  mode: TravelMode;
  origin: ChosenCentre;
  to: SearchCentre;
  near: SearchCentre | null;
  directions: Directions;
  onChooseOrigin: () => void;
}

/** The time and distance, or else why there is no route and what to do instead. */
export function RouteOutcome({
  mode,
  origin,
  to,
  near,
  directions: { route, failure, reloadRoute },
  onChooseOrigin,
}: RouteOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openPlan } = useTabNavigation();
  const { centre: from, namedCentre } = origin;
  const canPlan = from !== null && isInHongKong(from) && isInHongKong(to);
  const planButton = canPlan && (
    <PillButton
      icon="bus"
      label={t('places.detail.transit')}
      onPress={() => openPlan({ from: namedCentre ?? undefined, to })}
    />
  );

  if (!from && !origin.isLocating) {
    return (
      <Explanation
        title={t('places.directions.noOrigin.title')}
        message={t('places.directions.noOrigin.message')}
      >
        <PillButton label={t('places.directions.chooseOrigin')} onPress={onChooseOrigin} />
      </Explanation>
    );
  }
  if (failure) {
    return (
      <>
        <FailureNotice failure={failure} onRetry={reloadRoute} />
        {planButton}
      </>
    );
  }
  if (route) {
    return (
      <>
        <RouteTime route={route} hasArrivalTime={isInHongKong(to)} />
        {route.durationMin > MAX_SHORT_ROUTE_MINUTES && planButton}
      </>
    );
  }
  if (route === null) {
    return (
      <Explanation
        title={t(`places.directions.noPath.${mode}`)}
        message={t(`places.directions.noPath.${canPlan ? 'message' : 'abroadMessage'}`)}
      >
        {planButton}
        {near && !namedCentre && (
          <PillButton
            variant="tonal"
            label={t('places.directions.startFrom', { name: near.label[language] })}
            onPress={() => origin.setChoice(near)}
          />
        )}
      </Explanation>
    );
  }
  return <RouteTimeSkeleton />;
}

/** The app's clock shows Hong Kong time, which would mislead as an arrival time abroad. */
function RouteTime({
  route,
  hasArrivalTime,
}: {
  route: StreetRoute;
  hasArrivalTime: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.max(route.durationMin, 1);
  const time = formatClockTime(useNowMs() + minutes * MS_PER_MINUTE);
  const distance = formatDistance(t, route.distanceM);
  const summary = hasArrivalTime ? t('places.directions.summary', { distance, time }) : distance;
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={joinPhrases(formatDuration(t, minutes), summary)}
      style={styles.time}
    >
      <DurationText minutes={minutes} />
      <AppText variant="secondary">{summary}</AppText>
    </View>
  );
}

function RouteTimeSkeleton(): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().field };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.time}>
      <View style={[styles.skeletonFigure, fill]} />
      <View style={[styles.skeletonLine, fill]} />
    </View>
  );
}

function Explanation({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <>
      <View aria-live="polite" style={styles.time}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  time: { gap: 2, minHeight: 46, paddingHorizontal: 2 },
  skeletonFigure: { width: 72, height: 22, marginVertical: 3, borderRadius: 8 },
  skeletonLine: { width: 150, height: 12, borderRadius: 6 },
});
