import type { TFunction } from 'i18next';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Notice } from '@/components/common/Notice';
import type { ServiceAlert } from '@/core/arrivals/types';
import type { Language } from '@/core/language';
import { isDeviceInOtherTimeZone } from '@/core/time';
import type { Route } from '@/core/timetable/types';
import type { Arrivals } from '@/hooks/useArrivals';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openLink } from '@/navigation/openExternal';

import { listRouteNames } from './routeText';

interface ArrivalNoticesProps {
  arrivals: Arrivals;
  alerts: (ServiceAlert | null)[];
  style?: StyleProp<ViewStyle>;
}

/** What qualifies the times below it: operators' alerts, missing live data, another time zone. */
export function ArrivalNotices({ arrivals, alerts, style }: ArrivalNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { outage, refresh, context } = arrivals;
  const isInOtherTimeZone = isDeviceInOtherTimeZone(context.nowMs);
  if (!outage && !isInOtherTimeZone && !alerts.some(Boolean)) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      <AlertNotices alerts={alerts} />
      {outage === 'offline' && (
        <Notice icon="cloud-offline" message={t('transit.arrivals.offline')} />
      )}
      {outage === 'failed' && (
        <Notice
          message={t('transit.arrivals.failed')}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
      {isInOtherTimeZone && <Notice icon="globe-outline" message={t('common.hongKongTime')} />}
    </View>
  );
}

/** Each distinct alert once, after the routes that it concerns. */
function AlertNotices({ alerts }: { alerts: (ServiceAlert | null)[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { routesById } = useTimetable();
  const alertsByText = groupBy(
    alerts.filter((alert) => alert !== null),
    ({ text }) => text[language],
  );

  return Object.entries(alertsByText).map(([text, group]) => {
    const routes = group.flatMap(({ routeId }) => routesById.get(routeId) ?? []);
    const routeNames = formatAlertRoutes(t, language, routes);
    const { kind, url } = group[0];
    return (
      <Notice
        key={text}
        severity={kind === 'suspension' ? 'error' : 'warning'}
        message={t('transit.arrivals.alert', { routeNames, text })}
        action={
          url ? { label: t('transit.arrivals.details'), onPress: () => openLink(url) } : undefined
        }
      />
    );
  });
}

/** For example `Routes 1, 1A` or `Tsuen Wan Line`. */
function formatAlertRoutes(t: TFunction, language: Language, routes: Route[]): string {
  const names = listRouteNames(routes, language);
  return routes.every(({ shortName }) => shortName !== '')
    ? t('transit.arrivals.routeNumbers', { count: new Set(routes).size, numbers: names })
    : names;
}

const styles = StyleSheet.create({
  notices: { gap: 6 },
});
