import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Card } from '@/components/common/Card';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SEARCH_MODES, type SearchMode } from '@/core/search/searchTimetable';

interface SearchCardProps {
  mode: SearchMode;
  searchText: string;
  inputRef: Ref<TextInput>;
  onChangeMode: (mode: SearchMode) => void;
  onChangeText: (text: string) => void;
  /** The rider is about to type. */
  onActivate: () => void;
}

export function SearchCard({
  mode,
  searchText,
  inputRef,
  onChangeMode,
  onChangeText,
  onActivate,
}: SearchCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SearchField
        ref={inputRef}
        label={t(`transit.routes.fields.${mode}`)}
        value={searchText}
        onChangeText={onChangeText}
        onFocus={onActivate}
        onPressIn={onActivate}
        // The route keypad replaces the on-screen keyboard. Hardware keys and paste still work.
        showSoftInputOnFocus={mode !== 'routeNumber'}
        autoCapitalize={mode === 'stopName' ? 'none' : 'characters'}
      />
      <SegmentedControl
        segments={SEARCH_MODES.map((value) => ({
          value,
          label: t(`transit.routes.modes.${value}`),
        }))}
        value={mode}
        onChange={onChangeMode}
        style={styles.modes}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: 8, marginBottom: 8 },
});
