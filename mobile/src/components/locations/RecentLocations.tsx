import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowsCard } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { formatCoordinate } from '@/core/geo';
import type { SearchCentre } from '@/core/searchCentre';
import { useLanguage } from '@/hooks/useLanguage';
import { useColors } from '@/theme/theme';

import { LocationRow } from './LocationRow';
import { useRecentLocations } from './useRecentLocations';

export function RecentLocations({
  onSelect,
}: {
  onSelect: (centre: SearchCentre) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const recents = useRecentLocations();

  if (recents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('locations.recent')}</SectionTitle>
      <RowsCard>
        {recents.map((centre) => (
          <LocationRow
            key={formatCoordinate(centre)}
            icon="time"
            color={colors.secondaryText}
            title={centre.label[language]}
            onPress={() => onSelect(centre)}
          />
        ))}
      </RowsCard>
    </>
  );
}
