import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/common/ModalSheet';
import { metrics } from '@/theme/metrics';
import { useColors } from '@/theme/theme';
import { joinPhrases } from '@/translations/joinText';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: { value: Value; label: string; details?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of `choices`, and closes. */
export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map(({ value, label, details }, index) => {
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
              onPress={() => {
                onSelect(value);
                onClose();
              }}
            />
          );
        })}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -metrics.margin },
});
