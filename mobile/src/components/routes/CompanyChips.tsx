import xor from 'lodash/xor';
import type { ReactNode } from 'react';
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
  return (
    <FilterChips
      chips={[
        { label: t('common.all'), isSelected: agencyIds.length === 0, onPress: clearCompanyFilter },
        ...agencies.map(({ id, name }) => ({
          label: name[language],
          isSelected: agencyIds.includes(id),
          onPress: () => updateSettings({ companyFilter: xor(agencyIds, [id]) }),
        })),
      ]}
    />
  );
}
