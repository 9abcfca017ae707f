import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import { SearchField } from '@/components/common/SearchField';
import { BandLayout } from '@/components/layout/BandLayout';
import { MicrophoneButton } from '@/components/speech/MicrophoneButton';
import type { LocationChoice } from '@/core/searchCentre';
import { useLocationSuggestions, type SearchScope } from '@/hooks/useLocationSuggestions';
import { addRecentLocation } from '@/stores/locationsStore';

import { LocationList } from './LocationList';
import { MapPointPicker } from './MapPointPicker';
import { SavedLocationShortcuts } from './SavedLocationShortcuts';

interface LocationPickerProps {
  title: string;
  scope: SearchScope;
  hasCurrentLocation: boolean;
  onSelect: (choice: LocationChoice) => void;
  /** Called after a selection too. */
  onClose: () => void;
}

/** A full-screen search for one location. It is open while it is mounted. */
export function LocationPicker({
  title,
  scope,
  hasCurrentLocation,
  onSelect,
  onClose,
}: LocationPickerProps): ReactNode {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const search = useLocationSuggestions(inputText, scope);
  const fieldLabel = t('locations.search');

  function selectChoice(choice: LocationChoice): void {
    if (choice !== 'current') {
      addRecentLocation(choice);
    }
    onSelect(choice);
    onClose();
  }

  if (isMapOpen) {
    const closeMap = (): void => setIsMapOpen(false);
    return (
      <FullScreenModal onRequestClose={closeMap}>
        <MapPointPicker onSelect={selectChoice} onClose={closeMap} />
      </FullScreenModal>
    );
  }
  return (
    <FullScreenModal onRequestClose={onClose}>
      <BandLayout
        title={title}
        hasBackButton
        onBack={onClose}
        bandContent={
          <Card>
            <SearchField
              autoFocus
              label={fieldLabel}
              value={inputText}
              onChangeText={setInputText}
              trailing={<MicrophoneButton fieldLabel={fieldLabel} onTranscript={setInputText} />}
            />
          </Card>
        }
      >
        <LocationList
          search={search}
          hasCurrentLocation={hasCurrentLocation}
          savedLocations={<SavedLocationShortcuts onSelect={selectChoice} />}
          onSelect={selectChoice}
          onChooseOnMap={() => setIsMapOpen(true)}
        />
      </BandLayout>
    </FullScreenModal>
  );
}
