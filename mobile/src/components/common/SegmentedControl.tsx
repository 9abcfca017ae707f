import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** A segment with an `icon` shows it in place of its label. */
  segments: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? colors.brand : colors.secondaryText;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.label}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              {segment.icon ? (
                <Icon name={segment.icon} color={color} />
              ) : (
                <AppText
                  variant="label"
                  color={color}
                  maxFontSizeMultiplier={1.4}
                  style={styles.label}
                >
                  {segment.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: 12, backgroundColor: colors.field },
  segment: { flex: 1, padding: 3 },
  thumb: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  selectedThumb: { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
  label: { textAlign: 'center' },
}));
