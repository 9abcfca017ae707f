import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { getNextRouteCharacters } from '@/core/search/routeSearch';
import { useTimetable } from '@/hooks/useTimetable';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

/** Four rows of digits are as high as five rows of letters. */
const KEY_HEIGHT = (5 * metrics.touchTarget) / 4;
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['hide', '0', 'delete'],
];
const COMPACT_KEY_ROWS = [
  ['1', '2', '3', '4', '5', 'delete'],
  ['6', '7', '8', '9', '0', 'hide'],
];

interface RouteKeypadProps {
  searchText: string;
  agencyIds: string[];
  /** Three low rows in place of four, for a short screen. */
  isCompact: boolean;
  onChangeText: (text: string) => void;
  onHide: () => void;
}

/** Digits, and only the letters that can follow `searchText` in a route number. */
export function RouteKeypad({
  searchText,
  agencyIds,
  isCompact,
  onChangeText,
  onHide,
}: RouteKeypadProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const timetable = useTimetable();
  const nextCharacters = useMemo(
    () => getNextRouteCharacters(timetable, searchText, agencyIds),
    [agencyIds, searchText, timetable],
  );
  const letters = nextCharacters.filter((character) => !/\d/.test(character));
  const keyStyle = [styles.key, isCompact && styles.compactKey];
  const commands = {
    hide: { icon: 'chevron-down', label: t('transit.routes.hideKeypad'), onPress: onHide },
    delete: {
      icon: 'backspace-outline',
      label: t('transit.routes.deleteKey'),
      onPress: () => onChangeText(searchText.slice(0, -1)),
    },
  } as const;

  function renderKey(key: string): ReactNode {
    if (key === 'hide' || key === 'delete') {
      const { icon, label, onPress } = commands[key];
      return (
        <Touchable key={key} aria-label={label} onPress={onPress} style={[keyStyle, styles.digit]}>
          <Icon name={icon} size={24} color={colors.text} />
        </Touchable>
      );
    }
    return (
      <CharacterKey
        key={key}
        character={key}
        isEnabled={nextCharacters.includes(key)}
        onPress={() => onChangeText(searchText + key)}
        style={[keyStyle, styles.digit]}
      />
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      <View style={!isCompact && styles.digits}>
        {(isCompact ? COMPACT_KEY_ROWS : KEY_ROWS).map((keys) => (
          <View key={keys[0]} style={styles.keyRow}>
            {keys.map(renderKey)}
          </View>
        ))}
      </View>
      <ScrollView
        key={searchText}
        horizontal={isCompact}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={isCompact ? styles.letterRow : styles.letterGrid}
        contentContainerStyle={!isCompact && styles.letterGridContent}
      >
        {letters.map((letter) => (
          <CharacterKey
            key={letter}
            character={letter}
            isLetter
            onPress={() => onChangeText(searchText + letter)}
            style={[keyStyle, isCompact ? styles.rowLetter : styles.gridLetter]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface CharacterKeyProps {
  character: string;
  isLetter?: boolean;
  isEnabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

function CharacterKey({
  character,
  isLetter = false,
  isEnabled = true,
  ...buttonProps
}: CharacterKeyProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable aria-label={character} disabled={!isEnabled} {...buttonProps}>
      <View style={[styles.face, isLetter && styles.letterFace, !isEnabled && styles.disabledFace]}>
        <AppText
          color={isLetter ? colors.brand : colors.text}
          maxFontSizeMultiplier={1.2}
          style={isLetter ? styles.letterText : styles.digitText}
        >
          {character}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: {
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
  compactKeypad: { flexDirection: 'column-reverse', gap: 0, paddingVertical: 2 },
  digits: { width: '58%' },
  keyRow: { flexDirection: 'row' },
  key: { height: KEY_HEIGHT, alignItems: 'center', justifyContent: 'center', padding: 3 },
  compactKey: { height: metrics.touchTarget },
  digit: { flex: 1 },
  letterGrid: { flex: 1, height: KEY_ROWS.length * KEY_HEIGHT },
  letterGridContent: { flexDirection: 'row', flexWrap: 'wrap' },
  gridLetter: { width: '33.3%', height: metrics.touchTarget },
  letterRow: { flexGrow: 0, height: metrics.touchTarget },
  rowLetter: { width: 47 },
  face: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  letterFace: { backgroundColor: colors.tint },
  disabledFace: { opacity: 0.35 },
  digitText: { fontSize: 24, lineHeight: 30, fontWeight: '500' },
  letterText: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
}));
