import compact from 'lodash/compact';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { formatClockTime } from '@/core/time';
import { typography } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { joinPhrases } from '@/translations/joinText';

const RAIL_WIDTH = 18;
const MAX_TIME_FONT_SCALE = 1.3;
const MAX_TITLE_FONT_SCALE = 2;

interface TimelineStepProps extends PropsWithChildren {
  timeMs: number;
  color: string;
  /** The line that leads to the next step. */
  line: 'solid' | 'dotted' | 'none';
  title: string;
  /** Lines under the title. Missing ones are skipped. */
  details?: (string | false | undefined)[];
  /** A stop that a ride only passes. */
  isMinor?: boolean;
}

/** One step: its time, a ring on the line, and its text, which screen readers get as one sentence. */
export function TimelineStep({
  timeMs,
  color,
  line,
  title,
  details = [],
  isMinor = false,
  children,
}: TimelineStepProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const time = formatClockTime(timeMs);
  const titleVariant = isMinor ? 'secondary' : 'row';
  // The time and the ring are centred on the first line of the title.
  const height = typography.row.lineHeight * Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  const minWidth = 40 * Math.min(fontScale, MAX_TIME_FONT_SCALE);
  const x = RAIL_WIDTH / 2;
  return (
    <View style={styles.step}>
      <View aria-hidden style={[styles.timeColumn, { height, minWidth }]}>
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={styles.time}
        >
          {time}
        </AppText>
      </View>
      <View aria-hidden style={styles.rail}>
        {line !== 'none' && (
          <View style={[styles.line, { top: height / 2, bottom: -height / 2 }]}>
            <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1={x}
                x2={x}
                y1={0}
                y2="100%"
                stroke={line === 'solid' ? color : colors.mode.walk}
                strokeWidth={line === 'solid' ? 5 : 3.5}
                strokeLinecap="round"
                strokeDasharray={line === 'dotted' ? [0.1, 8] : undefined}
              />
            </Svg>
          </View>
        )}
        <View style={[styles.ringBox, { height }]}>
          <View style={[styles.ring, isMinor && styles.minorRing, { borderColor: color }]} />
        </View>
      </View>
      <View style={[styles.content, isMinor && styles.minorContent]}>
        <View
          accessible
          role="group"
          aria-label={joinPhrases(time, title, ...details)}
          style={[styles.text, { minHeight: height }]}
        >
          <AppText variant={titleVariant} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
          {compact(details).map((detail) => (
            <AppText key={detail} variant="secondary">
              {detail}
            </AppText>
          ))}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: 10 },
  timeColumn: { justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
  rail: { width: RAIL_WIDTH },
  line: { position: 'absolute', width: RAIL_WIDTH },
  ringBox: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: 16, height: 16, borderRadius: 8, borderWidth: 3.5, backgroundColor: colors.card },
  minorRing: { width: 11, height: 11, borderWidth: 2.5 },
  content: { flex: 1, gap: 3, paddingBottom: 16 },
  minorContent: { paddingBottom: 9 },
  text: { justifyContent: 'center', gap: 3 },
}));
