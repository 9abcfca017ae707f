import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { metrics } from '@/theme/metrics';

import { ArrivalCaption, ArrivalHeadline } from './ArrivalTime';

/** With less width left for the text beside it, a time wraps to its own line. */
const MIN_TEXT_WIDTH = 52;
const MIN_LONG_SUBTITLE_WIDTH = 100;

interface ArrivalRowProps extends Omit<PressableProps, 'style' | 'children'> {
  leading?: ReactNode;
  title: ReactNode;
  /** Without one, the row is lower. */
  subtitle?: ReactNode;
  /** Keeps more width for the subtitle beside the later arrivals. */
  hasLongSubtitle?: boolean;
  /** Without one, the row shows no time. */
  serviceBoard?: ServiceBoard;
  nowMs: number;
  maxArrivalCount?: number;
  /** The row as one sentence, for screen readers. */
  label: string;
}

export function ArrivalRow({
  leading,
  title,
  subtitle,
  hasLongSubtitle = false,
  serviceBoard,
  nowMs,
  maxArrivalCount,
  label,
  ...pressableProps
}: ArrivalRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const FullLayout = isLargeText ? StackedLayout : GridLayout;
  const Layout = subtitle === undefined ? CompactLayout : FullLayout;
  return (
    <Touchable aria-label={label} {...pressableProps} style={styles.row}>
      {leading}
      <Layout
        title={<AppText variant="row">{title}</AppText>}
        subtitle={Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        hasLongSubtitle={hasLongSubtitle}
        headline={serviceBoard && <ArrivalHeadline {...serviceBoard} />}
        caption={
          serviceBoard && (
            <ArrivalCaption {...serviceBoard} nowMs={nowMs} maxArrivalCount={maxArrivalCount} />
          )
        }
      />
    </Touchable>
  );
}

interface LayoutProps {
  title: ReactNode;
  subtitle: ReactNode;
  hasLongSubtitle: boolean;
  headline: ReactNode;
  caption: ReactNode;
}

/** The title shares a line with the next arrival, and the subtitle with the later ones. */
function GridLayout({
  title,
  subtitle,
  hasLongSubtitle,
  headline,
  caption,
}: LayoutProps): ReactNode {
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <View style={styles.text}>{title}</View>
        {headline}
      </View>
      <View style={[styles.line, styles.secondLine]}>
        <View style={[styles.text, hasLongSubtitle && styles.longSubtitle]}>{subtitle}</View>
        {caption}
      </View>
    </View>
  );
}

function CompactLayout({ title, headline, caption }: LayoutProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.line, styles.compactContent]}>
      <View style={[styles.text, isLargeText && styles.largeText]}>{title}</View>
      <View style={styles.time}>
        {headline}
        {caption}
      </View>
    </View>
  );
}

/** Gives the title and the subtitle the full width, with the arrivals between them. */
function StackedLayout({ title, subtitle, headline, caption }: LayoutProps): ReactNode {
  return (
    <View style={styles.content}>
      {title}
      <View style={[styles.line, styles.stackedLine]}>
        {headline}
        {caption}
      </View>
      {subtitle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: metrics.margin },
  content: { flex: 1, justifyContent: 'center', minHeight: metrics.rowHeight, paddingVertical: 9 },
  compactContent: { flex: 1, alignContent: 'center', minHeight: 58, paddingVertical: 7 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  secondLine: { alignItems: 'flex-start' },
  stackedLine: { alignItems: 'flex-end', justifyContent: 'space-between' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  longSubtitle: { flexBasis: MIN_LONG_SUBTITLE_WIDTH },
  // The time wraps to its own line before the title does.
  largeText: { flexBasis: 'auto' },
  time: { alignItems: 'flex-end' },
});
