import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { describeBoard } from '@/components/transit/arrivalText';
import { ArrivalTime } from '@/components/transit/ArrivalTime';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/theme/theme';
import { joinPhrases } from '@/translations/joinText';

interface RideLiveStatusProps {
  serviceBoard: ServiceBoard;
  nowMs: number;
  /** Later rides show alerts only: their next vehicle leaves before the rider gets there. */
  isFirstRide: boolean;
}

export function RideLiveStatus({
  serviceBoard,
  nowMs,
  isFirstRide,
}: RideLiveStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { status, alert } = serviceBoard.board;
  // "Departed" here would read as if the planned ride had left.
  const arrivals = serviceBoard.board.arrivals.filter(({ hasDeparted }) => !hasDeparted);
  const upcoming = { ...serviceBoard, board: { ...serviceBoard.board, arrivals } };
  const hasLiveTime = arrivals.some(({ source }) => source === 'realtime');
  const label = t('plan.itinerary.nextArrival');

  if (status.kind === 'suspended') {
    const message = [t('plan.itinerary.suspended'), alert?.text[language]].join(' ').trim();
    return <Notice severity="error" message={message} />;
  }
  return (
    <>
      {alert && <Notice severity="warning" message={alert.text[language]} />}
      {isFirstRide && (hasLiveTime || status.kind === 'ended') && (
        <View
          accessible
          aria-label={joinPhrases(label, describeBoard(t, upcoming, nowMs))}
          style={styles.arrival}
        >
          <AppText variant="secondary">{label}</AppText>
          <ArrivalTime {...upcoming} nowMs={nowMs} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  arrival: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
}));
