import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardSegment } from '@/components/common/Card';
import { RoundButton } from '@/components/common/RoundButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Touchable } from '@/components/common/Touchable';
import { ArrivalNotices } from '@/components/transit/ArrivalNotices';
import { formatRouteTitle } from '@/components/transit/routeText';
import type { FrequentBoard, FrequentBoards } from '@/hooks/useFrequentBoards';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { removeFrequentRoute } from '@/stores/frequentStore';
import { showToast } from '@/stores/toastStore';
import { useColors } from '@/theme/theme';

import { FrequentRow } from './FrequentRow';
import { SwipeToRemove } from './SwipeToRemove';

/** A row is removed by a swipe, or by its button after "Edit". */
export function FrequentList({ rows, arrivals }: FrequentBoards): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const timetable = useTimetable();
  const [isEditing, setIsEditing] = useState(false);

  /** Includes the destination, because both directions of a route can be listed. */
  function getRowName({ entry, pattern }: FrequentBoard): string {
    return pattern
      ? formatRouteTitle(
          t,
          language,
          timetable.routes[pattern.routeIndex],
          pattern.destination[language],
        )
      : entry.name[language];
  }

  function removeRow(row: FrequentBoard): void {
    const undo = removeFrequentRoute(timetable, row);
    showToast({
      message: t('transit.frequent.removed', { route: getRowName(row) }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return (
    <View>
      <View style={styles.heading}>
        <SectionTitle>{t('transit.frequent.title')}</SectionTitle>
        <Touchable onPress={() => setIsEditing(!isEditing)} style={styles.editButton}>
          <AppText variant="label" color={colors.brand}>
            {t(isEditing ? 'common.done' : 'transit.frequent.edit')}
          </AppText>
        </Touchable>
      </View>
      <ArrivalNotices
        arrivals={arrivals}
        alerts={rows.map(({ serviceBoard }) => serviceBoard?.board.alert ?? null)}
        style={styles.notices}
      />
      {rows.map((row, index) => (
        <CardSegment
          key={`${row.entry.routeId} ${row.entry.direction}`}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          <SwipeToRemove onRemove={() => removeRow(row)}>
            {(isSwiping) => (
              <>
                <View style={styles.rowContent}>
                  <FrequentRow
                    row={row}
                    nowMs={arrivals.context.nowMs}
                    hasTime={!isEditing}
                    isDisabled={isSwiping}
                  />
                </View>
                {(isEditing || !row.pattern) && (
                  <RoundButton
                    icon="trash-outline"
                    color={colors.danger}
                    label={t('transit.frequent.removeRoute', { route: getRowName(row) })}
                    onPress={() => removeRow(row)}
                  />
                )}
              </>
            )}
          </SwipeToRemove>
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  editButton: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: 6 },
  notices: { marginBottom: 8 },
  rowContent: { flex: 1 },
});
