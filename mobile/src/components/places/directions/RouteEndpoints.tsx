import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

interface RouteEndpointsProps {
  originName: string;
  destinationName: string;
  onChooseOrigin: () => void;
}

export function RouteEndpoints({
  originName,
  destinationName,
  onChooseOrigin,
}: RouteEndpointsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={t('places.directions.changeOrigin', { name: originName })}
        onPress={onChooseOrigin}
        style={styles.row}
      >
        <Icon name="locate" color={colors.brand} />
        <AppText numberOfLines={2} style={styles.name}>
          {originName}
        </AppText>
        <AppText variant="label" color={colors.brand} maxFontSizeMultiplier={1.4}>
          {t('places.directions.change')}
        </AppText>
      </Touchable>
      <View style={styles.divider} />
      <View
        accessible
        aria-label={t('places.directions.destination', { name: destinationName })}
        style={styles.row}
      >
        <Icon name="location" color={colors.danger} />
        <AppText numberOfLines={2} style={styles.name}>
          {destinationName}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: metrics.cardRadius, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: metrics.margin,
    paddingVertical: 6,
  },
  name: { flex: 1 },
  divider: { height: 1, marginLeft: 46, backgroundColor: colors.outline },
}));
