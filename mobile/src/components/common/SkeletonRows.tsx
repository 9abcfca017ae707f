import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { CardSegment } from './Card';

interface SkeletonRowsProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Placeholders of the same height as the rows that replace them. */
export function SkeletonRows({
  rowCount = 5,
  rowHeight = metrics.rowHeight,
}: SkeletonRowsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {range(rowCount).map((index) => (
        <CardSegment
          key={index}
          isFirst={index === 0}
          isLast={index === rowCount - 1}
          style={[styles.row, { height: rowHeight }]}
        >
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: metrics.margin },
  tile: { width: 40, height: 40, borderRadius: 12, backgroundColor: colors.field },
  lines: { flex: 1, gap: 8 },
  line: { width: '40%', height: 10, borderRadius: 6, backgroundColor: colors.field },
  titleLine: { width: '70%', height: 13 },
}));
