import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import { RoundButton } from '@/components/common/RoundButton';
import { SAVED_LOCATION_ICONS } from '@/components/locations/locationKinds';
import { LocationPicker } from '@/components/locations/LocationPicker';
import { LocationRow } from '@/components/locations/LocationRow';
import type { SearchCentre } from '@/core/searchCentre';
import { useLanguage } from '@/hooks/useLanguage';
import {
  SAVED_LOCATION_NAMES,
  setSavedLocation,
  useLocationsStore,
  type SavedLocationName,
} from '@/stores/locationsStore';
import { showToast } from '@/stores/toastStore';
import { useColors } from '@/theme/theme';

interface SavedLocationsProps {
  onSelect: (centre: SearchCentre) => void;
}

/** Home and Work: one tap chooses a saved one, or starts saving a missing one. */
export function SavedLocations({ onSelect }: SavedLocationsProps): ReactNode {
  return (
    <RowsCard>
      {SAVED_LOCATION_NAMES.map((name) => (
        <SavedLocationRow key={name} name={name} onSelect={onSelect} />
      ))}
    </RowsCard>
  );
}

function SavedLocationRow({
  name,
  onSelect,
}: SavedLocationsProps & { name: SavedLocationName }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const centre = useLocationsStore((state) => state[name]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`locations.${name}`);

  function removeLocation(): void {
    setSavedLocation(name, null);
    showToast({
      message: t('locations.removedSaved', { name: title }),
      action: { label: t('common.undo'), onPress: () => setSavedLocation(name, centre) },
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.location}>
        <LocationRow
          icon={SAVED_LOCATION_ICONS[name]}
          title={title}
          subtitle={centre ? centre.label[language] : t('locations.setSaved')}
          onPress={() => (centre ? onSelect(centre) : setIsPickerOpen(true))}
        />
      </View>
      {centre && (
        <>
          <RoundButton
            icon="create-outline"
            label={t('locations.changeSaved', { name: title })}
            color={colors.secondaryText}
            onPress={() => setIsPickerOpen(true)}
          />
          <RoundButton
            icon="trash-outline"
            label={t('locations.removeSaved', { name: title })}
            color={colors.secondaryText}
            onPress={removeLocation}
          />
        </>
      )}
      {isPickerOpen && (
        <LocationPicker
          title={title}
          scope="hongKong"
          hasCurrentLocation={false}
          onSelect={(choice) => choice !== 'current' && setSavedLocation(name, choice)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  location: { flex: 1 },
});
