import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/common/ModalSheet';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { joinPhrases } from '@/translations/joinText';

const MAX_LIST_HEIGHT_FRACTION = 0.5;

interface Choice<Value> {
  value: Value;
  label: string;
  details?: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  /** The first is the default. It stays in view while the others scroll. */
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  /** The choice at which the list opens. Defaults to `selectedValue`. */
  focusedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of `choices`, and closes. */
export function ChoiceSheet<Value>({
  title,
  choices: [defaultChoice, ...otherChoices],
  selectedValue,
  focusedValue = selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  const scrollViewRef = useRef<ScrollView>(null);

  /** Leaves a part of the previous row in view, which shows that the list scrolls. */
  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - metrics.touchTarget);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function renderChoice({ value, label, details }: Choice<Value>, index: number): ReactNode {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        key={index}
        role="radio"
        aria-checked={isSelected}
        title={label}
        subtitle={details}
        label={joinPhrases(label, details)}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? colors.brand : colors.secondaryText}
          />
        }
        onLayout={value === focusedValue ? scrollToRow : undefined}
        onPress={() => {
          onSelect(value);
          onClose();
        }}
      />
    );
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {renderChoice(defaultChoice, 0)}
        <ScrollView ref={scrollViewRef} nestedScrollEnabled style={[styles.list, { maxHeight }]}>
          {otherChoices.map(renderChoice)}
        </ScrollView>
      </View>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choices: { marginHorizontal: -metrics.margin },
  list: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
