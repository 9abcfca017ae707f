import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, metrics } from '@/theme/metrics';
import { createThemedStyles, useColors, useIsDarkTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

export const MAX_SEARCH_TEXT_LENGTH = 40;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  iconColor?: string;
  isClearable?: boolean;
  /** `filled` draws its own background, for use outside a card. */
  variant?: 'plain' | 'filled';
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  icon = 'search',
  iconColor,
  isClearable = true,
  variant = 'plain',
  trailing,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, variant === 'filled' && styles.filled]}>
      <Icon name={icon} color={iconColor ?? colors.brand} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {isClearable && inputProps.value !== '' && (
        <RoundButton
          icon="close-circle"
          label={t('common.clear')}
          color={colors.secondaryText}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: metrics.margin,
    paddingRight: 4,
  },
  filled: { borderRadius: 12, backgroundColor: colors.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 10,
    fontFamily: FONT_FAMILY,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
