import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { getDayStartMs, parseDayNumber } from '@/core/time';
import { useFeedUpdate } from '@/hooks/useFeedUpdate';
import { useTimetable } from '@/hooks/useTimetable';
import { metrics } from '@/theme/metrics';
import { formatDate } from '@/translations/formatDate';

import { FeedProgress } from './FeedProgress';

export function TimetableCard(): ReactNode {
  const { t } = useTranslation();
  const publishedAtMs = getDayStartMs(parseDayNumber(useTimetable().feedDate));
  const { state, checkedAtMs, startUpdate } = useFeedUpdate();
  // A success is news only to a rider who asked for the update.
  const [isRequested, setIsRequested] = useState(false);
  const isUpdating = state.status === 'checking' || state.status === 'downloading';

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile name="calendar" />
        <View accessible style={styles.dates}>
          <AppText variant="row">
            {t('settings.timetable.feedDate', { date: formatDate(t, publishedAtMs) })}
          </AppText>
          <AppText variant="secondary">
            {t('settings.timetable.checkedAt', { date: formatDate(t, checkedAtMs) })}
          </AppText>
        </View>
      </View>
      {isRequested && (state.status === 'current' || state.status === 'updated') && (
        <Notice icon="checkmark-circle" message={t(`settings.update.${state.status}`)} />
      )}
      {state.status === 'failed' && (
        <Notice
          severity="warning"
          message={t('settings.update.oldTimetableKept', {
            failure: t(`settings.update.failure.${state.failure}`),
          })}
        />
      )}
      {isUpdating ? (
        <FeedProgress state={state} />
      ) : (
        <PillButton
          variant="tonal"
          icon="refresh"
          label={t('settings.timetable.updateNow')}
          onPress={() => {
            setIsRequested(true);
            startUpdate();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: metrics.margin },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  dates: { flex: 1, gap: 1 },
});
