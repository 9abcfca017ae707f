import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/common/RoundButton';
import { getPatternStop } from '@/core/timetable/patterns';
import type { Pattern } from '@/core/timetable/types';
import { useTimetable } from '@/hooks/useTimetable';
import { stopReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { useReminderStore, type ActiveReminder } from '@/stores/reminderStore';

import { ReminderStopSheet } from './ReminderStopSheet';
import { useStartReminder } from './useStartReminder';

interface GetOffReminderButtonProps {
  pattern: Pattern;
  /** The stop where the rider boards, or is now. */
  fromSeq: number;
  /** Without it, the rider picks the stop. */
  toSeq?: number;
  /** Tells this departure from an earlier one that the rider missed. */
  boardingTimeMs?: number;
  /** `floating` sits over a map. */
  variant?: 'tonal' | 'floating';
}

/** Starts a get-off reminder for this ride, or cancels the one that it has. */
export function GetOffReminderButton({
  pattern,
  fromSeq,
  toSeq,
  boardingTimeMs,
  variant = 'tonal',
}: GetOffReminderButtonProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const timetable = useTimetable();
  const startReminder = useStartReminder();
  const [isPicking, setIsPicking] = useState(false);

  function isForThisRide({ routeId, direction, stopId, reminder }: ActiveReminder): boolean {
    const activeBoardingTimeMs = reminder.ride.boardingTimeMs;
    return (
      routeId === timetable.routes[pattern.routeIndex].id &&
      direction === pattern.direction &&
      (toSeq === undefined || stopId === getPatternStop(timetable, pattern, toSeq).stop.id) &&
      (!boardingTimeMs || !activeBoardingTimeMs || activeBoardingTimeMs === boardingTimeMs)
    );
  }

  const isActive = useReminderStore(({ active }) => active !== null && isForThisRide(active));

  function toggleReminder(): void {
    if (isActive) {
      void stopReminder(services);
    } else if (toSeq === undefined) {
      setIsPicking(true);
    } else {
      void startReminder({ pattern, fromSeq, toSeq, boardingTimeMs });
    }
  }

  return (
    <>
      <RoundButton
        variant={variant}
        icon={isActive ? 'notifications' : 'notifications-outline'}
        label={t(isActive ? 'reminder.turnOff' : 'reminder.start')}
        onPress={toggleReminder}
      />
      {isPicking && (
        <ReminderStopSheet
          pattern={pattern}
          initialFromSeq={fromSeq}
          onClose={() => setIsPicking(false)}
          onPick={(seqs) => {
            setIsPicking(false);
            void startReminder({ pattern, boardingTimeMs, ...seqs });
          }}
        />
      )}
    </>
  );
}
