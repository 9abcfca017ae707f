import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card with a divider between its children. */
export function RowsCard({ children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card, for virtualised lists that cannot wrap their rows in a `Card`. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.segment,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: metrics.cardRadius,
    boxShadow: `0 1px 6px ${colors.shadow}`,
    overflow: 'hidden',
  },
  segment: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: metrics.cardRadius, borderTopRightRadius: metrics.cardRadius },
  last: { borderBottomLeftRadius: metrics.cardRadius, borderBottomRightRadius: metrics.cardRadius },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
