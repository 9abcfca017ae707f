import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/common/RoundButton';
import { getPatternStop } from '@/core/timetable/patterns';
import type { Pattern } from '@/core/timetable/types';
import { useTimetable } from '@/hooks/useTimetable';
import { stopReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { useReminderStore } from '@/stores/reminderStore';

import { ReminderStopSheet } from './ReminderStopSheet';
import { useStartReminder } from './useStartReminder';

interface GetOffReminderButtonProps {
  pattern: Pattern;
  /** The stop where the rider boards, or is now. */
  fromSeq: number;
  /** Without it, the rider picks the stop. */
  toSeq?: number;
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
  const start = useStartReminder();
  const [isPicking, setIsPicking] = useState(false);
  const isActive = useReminderStore(
    ({ active }) =>
      active?.routeId === timetable.routes[pattern.routeIndex].id &&
      active.direction === pattern.direction &&
      (toSeq === undefined || active.stopId === getPatternStop(timetable, pattern, toSeq).stop.id),
  );

  function handlePress(): void {
    if (isActive) {
      void stopReminder(services);
    } else if (toSeq === undefined) {
      setIsPicking(true);
    } else {
      void start({ pattern, fromSeq, toSeq, boardingTimeMs });
    }
  }

  return (
    <>
      <RoundButton
        variant={variant}
        icon={isActive ? 'notifications' : 'notifications-outline'}
        label={t(isActive ? 'reminder.turnOff' : 'reminder.start')}
        onPress={handlePress}
      />
      {isPicking && (
        <ReminderStopSheet
          pattern={pattern}
          initialFromSeq={fromSeq}
          onClose={() => setIsPicking(false)}
          onPick={(seqs) => {
            setIsPicking(false);
            void start({ pattern, boardingTimeMs, ...seqs });
          }}
        />
      )}
    </>
  );
}
