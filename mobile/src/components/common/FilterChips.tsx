import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Chip {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

interface FilterChipsProps {
  chips: Chip[];
  /** Opens scrolled to the selected chip. For a row in which one chip is selected at a time. */
  shouldRevealSelection?: boolean;
}

/** Leaves part of the previous chip visible, as a sign that the row scrolls. */
const REVEAL_MARGIN = 72;

/** A horizontally scrolling row of chips. */
export function FilterChips({ chips, shouldRevealSelection = false }: FilterChipsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const colors = useColors();
  const styles = useStyles();
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {chips.map(({ label, icon, isSelected, onPress }, index) => {
        const color = isSelected ? colors.onBrand : colors.text;
        return (
          <Touchable
            key={index}
            aria-selected={isSelected}
            aria-label={label}
            onPress={onPress}
            onLayout={({ nativeEvent }) => {
              if (shouldRevealSelection && isSelected) {
                scrollViewRef.current?.scrollTo({
                  x: Math.max(nativeEvent.layout.x - REVEAL_MARGIN, 0),
                  animated: false,
                });
              }
            }}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              {icon && <Icon name={icon} size={15} color={color} />}
              <AppText variant="label" color={color}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 8, paddingHorizontal: metrics.margin },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
