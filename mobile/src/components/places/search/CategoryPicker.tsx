import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FilterChips, type Chip } from '@/components/common/FilterChips';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { PLACE_CATEGORIES, type PlaceCategory } from '@/core/places/types';
import { useColors } from '@/theme/theme';

import { CATEGORY_ICONS } from '../categoryIcons';

const GRID_PADDING = 5;
const FULL_GRID_COLUMN_COUNT = 5;
/** Fits "Supermarkets" on one line. */
const MIN_TILE_WIDTH = 73;
const MAX_LABEL_SCALE = 1.5;
const ICON_TILE_SIZE = 44;

interface CategoryPickerProps {
  /** Undefined selects "All". */
  category: PlaceCategory | undefined;
  onChange: (category: PlaceCategory | undefined) => void;
}

type CategoryChoice = Chip & { icon: IconName; color: string };

function useCategoryChoices({ category, onChange }: CategoryPickerProps): CategoryChoice[] {
  const { t } = useTranslation();
  const colors = useColors();
  return [undefined, ...PLACE_CATEGORIES].map((value) => ({
    label: value ? t(`places.categories.${value}.many`) : t('common.all'),
    icon: value ? CATEGORY_ICONS[value] : 'apps',
    color: value ? colors.category[value] : colors.brand,
    isSelected: value === category,
    onPress: () => onChange(value),
  }));
}

/** The grid's compact form, which leaves more height for the results. */
export function CategoryChips(props: CategoryPickerProps): ReactNode {
  return <FilterChips chips={useCategoryChoices(props)} shouldRevealSelection />;
}

/** Every category at once. Where five columns do not fit, two rows scroll sideways. */
export function CategoryGrid(props: CategoryPickerProps): ReactNode {
  const choices = useCategoryChoices(props);
  const { width, fontScale } = useWindowDimensions();
  const minTileWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  const fullGridTileWidth = Math.floor((width - 2 * GRID_PADDING) / FULL_GRID_COLUMN_COUNT);
  const rows =
    fullGridTileWidth >= minTileWidth
      ? chunk(choices, FULL_GRID_COLUMN_COUNT)
      : [0, 1].map((rowIndex) => choices.filter((_, index) => index % 2 === rowIndex));

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((choice) => (
            <CategoryTile
              key={choice.label}
              choice={choice}
              width={Math.max(fullGridTileWidth, minTileWidth)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function CategoryTile({ choice, width }: { choice: CategoryChoice; width: number }): ReactNode {
  const colors = useColors();
  const { label, icon, color, isSelected, onPress } = choice;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      {isSelected ? (
        <View style={[styles.selectedIcon, { backgroundColor: color }]}>
          <Icon name={icon} size={ICON_TILE_SIZE / 2} color={colors.onMode} />
        </View>
      ) : (
        <IconTile name={icon} color={color} size={ICON_TILE_SIZE} />
      )}
      <AppText
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={!isSelected && styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'column', gap: 8, padding: GRID_PADDING },
  row: { flexDirection: 'row' },
  tile: { alignItems: 'center', gap: 4 },
  selectedIcon: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ICON_TILE_SIZE * 0.3,
  },
  label: { fontWeight: '500', letterSpacing: -0.3 },
});
