import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/common/ModalSheet';
import { Notice } from '@/components/common/Notice';
import { Touchable } from '@/components/common/Touchable';
import { useLineColor } from '@/components/route/useLineColor';
import { getPatternStops, type PatternStop } from '@/core/timetable/patterns';
import type { Pattern } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { createThemedStyles } from '@/theme/theme';
import { formatDuration } from '@/translations/format';

interface ReminderStopSheetProps {
  pattern: Pattern;
  initialFromSeq: number;
  onPick: (seqs: { fromSeq: number; toSeq: number }) => void;
  onClose: () => void;
}

/** Picks the alighting stop. The boarding stop can be corrected: an alert by time counts from it. */
export function ReminderStopSheet({
  pattern,
  initialFromSeq,
  onPick,
  onClose,
}: ReminderStopSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();
  const stops = getPatternStops(timetable, pattern);
  const color = useLineColor(timetable.routes[pattern.routeIndex]);
  // No ride starts at the last stop, so the rider is asked for another.
  const [from, setFrom] = useState(
    initialFromSeq < stops.length ? stops[initialFromSeq - 1] : null,
  );

  if (!from) {
    return (
      <ModalSheet title={t('reminder.pickStart')} onClose={onClose}>
        <StopChoices stops={stops.slice(0, -1)} color={color} onPick={setFrom} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={t('reminder.pickStop')} onClose={onClose}>
      <AppText variant="secondary">{t('reminder.explanation')}</AppText>
      <Notice
        icon="location"
        message={t('reminder.startingFrom', { stop: from.stop.name[language] })}
        action={{ label: t('reminder.changeStart'), onPress: () => setFrom(null) }}
      />
      <StopChoices
        stops={stops.slice(from.seq).filter(({ canAlight }) => canAlight)}
        color={color}
        from={from}
        onPick={({ seq }) => onPick({ fromSeq: from.seq, toSeq: seq })}
      />
    </ModalSheet>
  );
}

interface StopChoicesProps {
  stops: PatternStop[];
  color: string;
  /** Each row shows its ride time from this stop. */
  from?: PatternStop;
  onPick: (stop: PatternStop) => void;
}

function StopChoices({ stops, color, from, onPick }: StopChoicesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View>
      {stops.map((patternStop, index) => {
        const name = patternStop.stop.name[language];
        const rideSeconds = from && patternStop.offsetSeconds - from.offsetSeconds;
        const duration = rideSeconds ? formatDuration(t, Math.ceil(rideSeconds / 60)) : null;
        return (
          <Touchable
            key={patternStop.seq}
            aria-label={duration ? t('reminder.stopChoice', { stop: name, duration }) : name}
            onPress={() => onPick(patternStop)}
            style={styles.row}
          >
            <View
              style={[
                styles.line,
                { backgroundColor: color },
                index === 0 && styles.firstLine,
                index === stops.length - 1 && styles.lastLine,
              ]}
            />
            <View style={[styles.ring, { borderColor: color }]} />
            <AppText variant="row" style={styles.name}>
              {name}
            </AppText>
            {duration && (
              <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
                {duration}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 50, paddingHorizontal: 4 },
  line: { position: 'absolute', left: 10, top: 0, bottom: 0, width: 4 },
  firstLine: { top: '50%' },
  lastLine: { bottom: '50%' },
  ring: { width: 16, height: 16, borderRadius: 8, borderWidth: 3, backgroundColor: colors.card },
  name: { flex: 1, paddingVertical: 8 },
}));
