import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { formatClockTime } from '@/core/time';
import { createThemedStyles, useColors } from '@/theme/theme';

const RAIL_WIDTH = 18;
const MAX_TIME_FONT_SCALE = 1.3;

interface TimelineStepProps extends PropsWithChildren {
  timeMs: number;
  color: string;
  /** The line that leads to the next step. */
  line: 'solid' | 'dotted' | 'none';
  /** A stop that a ride only passes. */
  isMinor?: boolean;
}

/** A time, a ring on the line, and the content of one step. */
export function TimelineStep({
  timeMs,
  color,
  line,
  isMinor = false,
  children,
}: TimelineStepProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
  const x = RAIL_WIDTH / 2;
  return (
    <View style={styles.step}>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        style={[styles.time, { minWidth: 40 * fontScale }]}
      >
        {formatClockTime(timeMs)}
      </AppText>
      <View aria-hidden style={styles.rail}>
        {line !== 'none' && (
          <View style={styles.line}>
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
        <View style={[styles.ring, isMinor && styles.minorRing, { borderColor: color }]} />
      </View>
      <View style={[styles.content, isMinor && styles.minorContent]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: 10 },
  time: { paddingTop: 2, fontVariant: ['tabular-nums'] },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', top: 11, bottom: -11, width: RAIL_WIDTH },
  ring: {
    width: 16,
    height: 16,
    marginTop: 3,
    borderRadius: 8,
    borderWidth: 3.5,
    backgroundColor: colors.card,
  },
  minorRing: { width: 11, height: 11, marginTop: 5.5, borderWidth: 2.5 },
  content: { flex: 1, gap: 3, paddingBottom: 16 },
  minorContent: { paddingTop: 2, paddingBottom: 10 },
}));
