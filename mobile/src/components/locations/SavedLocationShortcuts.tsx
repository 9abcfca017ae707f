import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowsCard } from '@/components/common/Card';
import type { SearchCentre } from '@/core/searchCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { SAVED_LOCATION_NAMES, useLocationsStore } from '@/stores/locationsStore';

import { SAVED_LOCATION_ICONS } from './locationKinds';
import { LocationRow } from './LocationRow';

/** Home and Work where they are saved, without the controls that change them. */
export function SavedLocationShortcuts({
  onSelect,
}: {
  onSelect: (centre: SearchCentre) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const locations = useLocationsStore();
  const rows = SAVED_LOCATION_NAMES.map((name) => {
    const centre = locations[name];
    return (
      centre && (
        <LocationRow
          key={name}
          icon={SAVED_LOCATION_ICONS[name]}
          title={t(`locations.${name}`)}
          subtitle={centre.label[language]}
          onPress={() => onSelect(centre)}
        />
      )
    );
  });
  return rows.some(Boolean) && <RowsCard>{rows}</RowsCard>;
}
