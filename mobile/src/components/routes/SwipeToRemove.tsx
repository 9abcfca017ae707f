import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { createThemedStyles, useColors } from '@/theme/theme';

/** How far a row must travel to be removed. */
const REMOVAL_DISTANCE = 96;

interface SwipeToRemoveProps {
  onRemove: () => void;
  /** The row must not take the release that ends a swipe for a press. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={REMOVAL_DISTANCE}
      renderRightActions={() => (
        <View aria-hidden style={styles.background}>
          <Icon name="trash" color={colors.danger} />
          <AppText variant="label" color={colors.danger}>
            {t('transit.frequent.remove')}
          </AppText>
        </View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.row}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 18,
    backgroundColor: colors.dangerTint,
  },
}));
