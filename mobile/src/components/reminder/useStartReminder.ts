import { useTranslation } from 'react-i18next';

import { buildRide, type RideRequest } from '@/core/reminder/ride';
import { getPatternStop } from '@/core/timetable/patterns';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openSystemSettings } from '@/navigation/openExternal';
import { usePermission } from '@/query/permissions';
import { startReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toastStore';

/** Returns a function that asks for the permissions, starts a reminder and reports any failure. */
export function useStartReminder(): (request: RideRequest) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const timetable = useTimetable();
  const language = useLanguage();
  const locationPermission = usePermission('location');

  async function requestAndStart(request: RideRequest): Promise<void> {
    if ((await services.notifications.requestPermission()) !== 'granted') {
      return showToast({
        message: t('reminder.notificationsDenied'),
        action: { label: t('common.openSettings'), onPress: openSystemSettings },
      });
    }
    const { state, request: requestLocation } = locationPermission;
    const locationState =
      state === 'granted' || state === 'denied' ? state : await requestLocation();
    const { pattern, toSeq } = request;
    const { stop } = getPatternStop(timetable, pattern, toSeq);
    await startReminder(services, {
      ride: buildRide(timetable, request),
      canTrack: locationState === 'granted',
      routeId: timetable.routes[pattern.routeIndex].id,
      direction: pattern.direction,
      stopId: stop.id,
      stopName: stop.name,
      language,
    });
  }

  return (request) =>
    requestAndStart(request).catch(() => showToast({ message: t('reminder.failed') }));
}
