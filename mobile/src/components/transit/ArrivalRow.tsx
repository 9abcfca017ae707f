import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { metrics } from '@/theme/metrics';

import { ArrivalCaption, ArrivalHeadline, ArrivalTime } from './ArrivalTime';

/** With less room beside it, the time moves to its own line. Large text needs disproportionately more. */
const MIN_TEXT_WIDTH = 52;

interface ArrivalRowProps extends Omit<PressableProps, 'style' | 'children'> {
  leading?: ReactNode;
  title: ReactNode;
  /** Without one, the row is lower and shows only the next arrival. */
  subtitle?: ReactNode;
  /** Without one, the row shows no time. */
  serviceBoard?: ServiceBoard;
  nowMs: number;
  hasLaterArrivals?: boolean;
  /** The row as one sentence, for screen readers. */
  label: string;
}

/** The title shares a line with the next arrival, and the subtitle with the later ones. */
export function ArrivalRow({
  leading,
  title,
  subtitle,
  serviceBoard,
  nowMs,
  hasLaterArrivals,
  label,
  ...pressableProps
}: ArrivalRowProps): ReactNode {
  const textStyle = [
    styles.text,
    { flexBasis: MIN_TEXT_WIDTH * useWindowDimensions().fontScale ** 2 },
  ];
  const isCompact = subtitle === undefined;
  return (
    <Touchable
      aria-label={label}
      {...pressableProps}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="row" style={textStyle}>
            {title}
          </AppText>
          {serviceBoard && !isCompact && <ArrivalHeadline {...serviceBoard} />}
          {serviceBoard && isCompact && (
            <ArrivalTime {...serviceBoard} nowMs={nowMs} hasLaterArrivals={false} />
          )}
        </View>
        {!isCompact && (
          <View style={[styles.line, styles.secondLine]}>
            <AppText variant="secondary" style={textStyle}>
              {subtitle}
            </AppText>
            {serviceBoard && (
              <ArrivalCaption {...serviceBoard} nowMs={nowMs} hasLaterArrivals={hasLaterArrivals} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: metrics.rowHeight,
    paddingHorizontal: metrics.margin,
  },
  compactRow: { minHeight: 58 },
  lines: { flex: 1, paddingVertical: 7 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  secondLine: { alignItems: 'flex-start' },
  text: { flexGrow: 1, flexShrink: 1 },
});
