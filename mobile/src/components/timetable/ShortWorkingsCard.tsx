import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowsCard } from '@/components/common/Card';
import { formatTerminals } from '@/components/transit/routeText';
import type { ShortWorking } from '@/core/timetable/weeklySchedule';
import { useLanguage } from '@/hooks/useLanguage';
import { metrics } from '@/theme/metrics';
import { joinPhrases } from '@/translations/joinText';

import { formatServiceTimeRange } from './serviceTimeText';

/** The terminals of each short working, with its first and last departure. */
export function ShortWorkingsCard({ shortWorkings }: { shortWorkings: ShortWorking[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <RowsCard>
      {shortWorkings.map(({ pattern, firstSeconds, lastSeconds }) => {
        const terminals = formatTerminals(t, language, pattern);
        const timeRange = formatServiceTimeRange(firstSeconds, lastSeconds);
        return (
          <View
            key={pattern.index}
            accessible
            aria-label={joinPhrases(terminals, timeRange)}
            style={styles.row}
          >
            <AppText style={styles.terminals}>{terminals}</AppText>
            <AppText variant="row" style={styles.timeRange}>
              {timeRange}
            </AppText>
          </View>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    padding: metrics.margin,
  },
  terminals: { flexShrink: 1 },
  timeRange: { fontVariant: ['tabular-nums'] },
});
