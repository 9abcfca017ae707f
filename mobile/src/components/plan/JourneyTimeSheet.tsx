import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/common/ModalSheet';
import { PillButton } from '@/components/common/PillButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { JourneyTime } from '@/core/journey';
import { isDeviceInOtherTimeZone, MS_PER_MINUTE } from '@/core/time';
import { getNowMs } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

const TIME_KINDS = ['now', 'departAt', 'arriveBy'] as const;
/** A journey that arrives by the present time has already departed. */
const DEFAULT_ARRIVAL_DELAY_MS = 60 * MS_PER_MINUTE;

interface JourneyTimeSheetProps {
  time: JourneyTime;
  onChange: (time: JourneyTime) => void;
  onClose: () => void;
}

export function JourneyTimeSheet({ time, onChange, onClose }: JourneyTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [timeKind, setTimeKind] = useState(time.timeKind);
  const [openedAtMs] = useState(() => Math.ceil(getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const [chosenTimeMs, setChosenTimeMs] = useState(time.timeKind === 'now' ? null : time.timeMs);
  const defaultTimeMs = openedAtMs + (timeKind === 'arriveBy' ? DEFAULT_ARRIVAL_DELAY_MS : 0);
  const timeMs = chosenTimeMs ?? defaultTimeMs;

  function confirmTime(): void {
    onChange(timeKind === 'now' ? { timeKind } : { timeKind, timeMs });
    onClose();
  }

  return (
    <ModalSheet title={t('plan.time.title')} onClose={onClose}>
      <SegmentedControl
        segments={TIME_KINDS.map((value) => ({ value, label: t(`plan.time.${value}`) }))}
        value={timeKind}
        onChange={setTimeKind}
      />
      {timeKind !== 'now' && <DateTimePicker valueMs={timeMs} onChange={setChosenTimeMs} />}
      {timeKind !== 'now' && isDeviceInOtherTimeZone(timeMs) && (
        <AppText variant="secondary">{t('common.hongKongTime')}</AppText>
      )}
      <PillButton label={t('common.done')} onPress={confirmTime} />
    </ModalSheet>
  );
}
