import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/transit/modeIcons';
import type { LocationSuggestion } from '@/core/locations/suggestLocations';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';
import { joinDetails } from '@/translations/joinText';

import { LOCATION_KIND_ICONS, toLocationKind } from './locationKinds';
import { LocationRow } from './LocationRow';

interface SuggestionRowProps {
  suggestion: LocationSuggestion;
  onPress: () => void;
}

export function SuggestionRow({ suggestion, onPress }: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { centre, context, stopMode } = suggestion;
  const kind = toLocationKind(suggestion.kind);
  const kindName = stopMode ? t(`locations.stopKinds.${stopMode}`) : t(`locations.kinds.${kind}`);

  return (
    <LocationRow
      icon={stopMode ? MODE_ICONS[stopMode] : LOCATION_KIND_ICONS[kind]}
      color={stopMode && colors.mode[stopMode]}
      title={centre.label[language]}
      subtitle={joinDetails(kindName, context?.[language])}
      onPress={onPress}
    />
  );
}
