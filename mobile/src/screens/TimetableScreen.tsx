import type { TFunction } from 'i18next';
import range from 'lodash/range';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { BandLayout } from '@/components/layout/BandLayout';
import { ScheduleCard } from '@/components/timetable/ScheduleCard';
import { ShortWorkingsCard } from '@/components/timetable/ShortWorkingsCard';
import { joinNames } from '@/components/transit/joinNames';
import { RouteHeading } from '@/components/transit/RouteHeading';
import { formatTerminals } from '@/components/transit/routeText';
import type { Language } from '@/core/language';
import { getDayStartMs, isDeviceInOtherTimeZone, parseDayNumber } from '@/core/time';
import { getPatternChoices } from '@/core/timetable/routeDetail';
import { DAY_MASKS } from '@/core/timetable/schedule';
import type { Pattern } from '@/core/timetable/types';
import {
  DAY_TYPE_MASKS,
  DAY_TYPES,
  getDaySchedules,
  getServiceTime,
  getShortWorkings,
} from '@/core/timetable/weeklySchedule';
import { useLanguage } from '@/hooks/useLanguage';
import { useNowMs } from '@/hooks/useNowMs';
import { usePatternChoice } from '@/hooks/usePatternChoice';
import { useTimetable } from '@/hooks/useTimetable';
import { parseRouteParams } from '@/navigation/routeParams';
import { useLinkParams } from '@/navigation/useLinkParams';
import { metrics } from '@/theme/metrics';
import { formatDate, formatWeekday } from '@/translations/formatDate';
import { joinDetails } from '@/translations/joinText';

import { NotFoundScreen } from './NotFoundScreen';

export function TimetableScreen(): ReactNode {
  const pattern = parseRouteParams(useTimetable(), useLinkParams());
  return pattern ? <RouteTimetable linkedPattern={pattern} /> : <NotFoundScreen />;
}

function RouteTimetable({ linkedPattern }: { linkedPattern: Pattern }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const nowMs = useNowMs();
  const [mainPattern, setMainPattern] = usePatternChoice(linkedPattern);
  const [dayType, setDayType] = useState(
    () => getServiceTime(timetable, linkedPattern, nowMs).dayType,
  );
  const sections = useMemo(
    () =>
      getPatternChoices(timetable.routes[mainPattern.routeIndex], mainPattern.direction).flatMap(
        (pattern) =>
          getDaySchedules(timetable, pattern, dayType).map((schedule) => ({ pattern, schedule })),
      ),
    [dayType, mainPattern, timetable],
  );
  const shortWorkings = useMemo(
    () => getShortWorkings(timetable, mainPattern, dayType),
    [dayType, mainPattern, timetable],
  );

  function formatPatternTitle(pattern: Pattern): string {
    // Beside short workings, the origin alone does not identify the trains of a card.
    return shortWorkings.length > 0
      ? formatTerminals(t, language, pattern)
      : t('transit.timetable.departuresFrom', { origin: pattern.origin[language] });
  }

  return (
    <BandLayout
      title={t('transit.timetable.title')}
      hasBackButton
      bandContent={
        <Card style={styles.card}>
          <RouteHeading pattern={mainPattern} onSwitchDirection={setMainPattern} />
          <SegmentedControl
            segments={DAY_TYPES.map((value) => ({
              value,
              label: t(`transit.timetable.dayTypes.${value}`),
            }))}
            value={dayType}
            onChange={setDayType}
            style={styles.dayTypes}
          />
        </Card>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        {isDeviceInOtherTimeZone(nowMs) && (
          <Notice icon="globe-outline" message={t('common.hongKongTime')} style={styles.notice} />
        )}
        {sections.length === 0 && (
          <EmptyState
            icon="calendar"
            title={t('transit.timetable.noService')}
            message={t('transit.timetable.noServiceHint')}
          />
        )}
        {sections.map(({ pattern, schedule }) => {
          const now = getServiceTime(timetable, pattern, nowMs);
          return (
            <View key={`${pattern.index} ${schedule.dayMask}`}>
              <SectionTitle>
                {joinDetails(
                  pattern.label?.[language] ?? formatPatternTitle(pattern),
                  schedule.dayMask !== DAY_TYPE_MASKS[dayType] &&
                    formatDays(t, language, schedule.dayMask),
                )}
              </SectionTitle>
              <ScheduleCard
                schedule={schedule}
                nowSeconds={schedule.dayMask & now.dayMask ? now.seconds : undefined}
              />
            </View>
          );
        })}
        {shortWorkings.length > 0 && (
          <>
            <SectionTitle>{t('transit.timetable.shortWorkings')}</SectionTitle>
            <ShortWorkingsCard shortWorkings={shortWorkings} />
          </>
        )}
        {sections.length > 0 && (
          <AppText variant="secondary" style={styles.source}>
            {t('transit.timetable.source', {
              date: formatDate(t, getDayStartMs(parseDayNumber(timetable.feedDate))),
            })}
          </AppText>
        )}
      </ScrollView>
    </BandLayout>
  );
}

/** For example `Mon, Tue` or `Public holidays`. */
function formatDays(t: TFunction, language: Language, dayMask: number): string {
  if (dayMask === DAY_MASKS.holiday) {
    return t('transit.timetable.holiday');
  }
  const names = range(7)
    .filter((weekdayIndex) => dayMask & (1 << weekdayIndex))
    .map((weekdayIndex) => formatWeekday(t, weekdayIndex));
  return joinNames(names, language);
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 12 },
  dayTypes: { marginHorizontal: 8, marginBottom: 8 },
  content: { paddingHorizontal: metrics.margin, paddingBottom: metrics.margin },
  notice: { marginTop: metrics.margin },
  source: { paddingTop: metrics.margin, textAlign: 'center' },
});
