import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { CardSegment } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Touchable } from '@/components/common/Touchable';
import { ArrivalNotices } from '@/components/transit/ArrivalNotices';
import { getRouteName } from '@/components/transit/routeText';
import type { FrequentBoard, FrequentBoards } from '@/hooks/useFrequentBoards';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { removeFrequentRoute } from '@/stores/frequentStore';
import { showToast } from '@/stores/toastStore';
import { createThemedStyles, useColors } from '@/theme/theme';

import { FrequentRow } from './FrequentRow';

/** How far a row must travel to be removed. */
const REMOVAL_DISTANCE = 96;

/** A row is removed by a swipe, or by its button after "Edit". */
export function FrequentList({ rows, arrivals }: FrequentBoards): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const styles = useStyles();
  const timetable = useTimetable();
  const [isEditing, setIsEditing] = useState(false);

  function getName({ entry, pattern }: FrequentBoard): string {
    return pattern
      ? getRouteName(timetable.routes[pattern.routeIndex], language)
      : entry.name[language];
  }

  function removeRow(row: FrequentBoard): void {
    const undo = removeFrequentRoute(timetable, row);
    showToast({
      message: t('transit.frequent.removed', { route: getName(row) }),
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
          <Swipeable
            rightThreshold={REMOVAL_DISTANCE}
            renderRightActions={() => <RemovalBackground />}
            onSwipeableOpen={() => removeRow(row)}
            childrenContainerStyle={styles.row}
          >
            <View style={styles.rowContent}>
              <FrequentRow row={row} nowMs={arrivals.context.nowMs} hasTime={!isEditing} />
            </View>
            {(isEditing || !row.pattern) && (
              <RoundButton
                icon="trash-outline"
                color={colors.danger}
                label={t('transit.frequent.removeRoute', { route: getName(row) })}
                onPress={() => removeRow(row)}
              />
            )}
          </Swipeable>
        </CardSegment>
      ))}
    </View>
  );
}

function RemovalBackground(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.removal}>
      <Icon name="trash" color={colors.danger} />
      <AppText variant="label" color={colors.danger}>
        {t('transit.frequent.remove')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  editButton: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: 6 },
  notices: { marginBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  rowContent: { flex: 1 },
  removal: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 18,
    backgroundColor: colors.dangerTint,
  },
}));
