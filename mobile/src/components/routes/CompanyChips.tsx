import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/common/FilterChips';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { updateSettings } from '@/stores/settingsStore';

import { clearCompanyFilter, useCompanyFilter } from './useCompanyFilter';

export function CompanyChips(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { agencies } = useTimetable();
  const agencyIds = useCompanyFilter();
  // A filter stored on an earlier launch comes first, or its chip could be out of view.
  const [initialIds] = useState(agencyIds);
  const sortedAgencies = sortBy(agencies, ({ id }) => !initialIds.includes(id));
  return (
    <FilterChips
      chips={[
        { label: t('common.all'), isSelected: agencyIds.length === 0, onPress: clearCompanyFilter },
        ...sortedAgencies.map(({ id, name }) => ({
          label: name[language],
          isSelected: agencyIds.includes(id),
          onPress: () => updateSettings({ companyFilter: xor(agencyIds, [id]) }),
        })),
      ]}
    />
  );
}
