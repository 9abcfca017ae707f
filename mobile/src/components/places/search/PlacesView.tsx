import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { RoundButton } from '@/components/common/RoundButton';
import { SearchField } from '@/components/common/SearchField';
import { BandLayout } from '@/components/layout/BandLayout';
import { BandMenuButton } from '@/components/layout/BandMenuButton';
import { LocationPicker } from '@/components/locations/LocationPicker';
import { MicrophoneButton } from '@/components/speech/MicrophoneButton';
import { isInHongKong } from '@/core/geo';
import type { LocationChoice } from '@/core/searchCentre';
import { useChosenCentre } from '@/hooks/useChosenCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { useTabNavigation } from '@/navigation/useTabNavigation';
import { useLocationsStore } from '@/stores/locationsStore';
import { useColors } from '@/theme/theme';

import { PlaceResults } from './PlaceResults';

interface PlacesViewProps {
  initialCentre: LocationChoice;
  hasBackButton?: boolean;
}

/** The Places tab, and Places Results around a stop or a destination. */
export function PlacesView({ initialCentre, hasBackButton }: PlacesViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { openPlan } = useTabNavigation();
  const lastSearchedCentre = useLocationsStore((state) => state.recents.at(0) ?? null);
  const chosenCentre = useChosenCentre(initialCentre, lastSearchedCentre);
  const { namedCentre, canUseLocation } = chosenCentre;
  const [inputText, setInputText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unnamedTitle = canUseLocation ? t('places.nearYou') : t('common.tabs.places');
  const fieldLabel = t('places.search');

  return (
    <BandLayout
      hasBackButton={hasBackButton}
      title={
        <View style={styles.title}>
          <View style={styles.centreButton}>
            <BandMenuButton
              icon="location-outline"
              label={namedCentre?.label[language] ?? unnamedTitle}
              accessibilityHint={t('places.centre.hint')}
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
          {namedCentre && isInHongKong(namedCentre) && (
            <RoundButton
              icon="navigate-outline"
              label={t('places.centre.planJourney', { name: namedCentre.label[language] })}
              color={colors.onBand}
              onPress={() => openPlan({ to: namedCentre })}
            />
          )}
        </View>
      }
      bandContent={
        <Card>
          <SearchField
            label={fieldLabel}
            value={inputText}
            onChangeText={setInputText}
            trailing={<MicrophoneButton fieldLabel={fieldLabel} onTranscript={setInputText} />}
          />
        </Card>
      }
    >
      <PlaceResults
        chosenCentre={chosenCentre}
        inputText={inputText}
        onClearInput={() => setInputText('')}
        onChooseCentre={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LocationPicker
          title={t('places.centre.title')}
          scope="world"
          hasCurrentLocation={canUseLocation}
          onSelect={chosenCentre.setChoice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </BandLayout>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center' },
  centreButton: { flex: 1 },
});
