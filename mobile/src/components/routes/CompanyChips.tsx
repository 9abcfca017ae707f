import xor from 'lodash/xor';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/common/FilterChips';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

/** The remembered filter, without companies that have left the timetable and so have no chip. */
export function useCompanyFilter(): string[] {
  const { agencies } = useTimetable();
  const storedIds = useSettingsStore((settings) => settings.companyFilter);
  return useMemo(
    () => storedIds.filter((id) => agencies.some((agency) => agency.id === id)),
    [agencies, storedIds],
  );
}

export function clearCompanyFilter(): void {
  updateSettings({ companyFilter: [] });
}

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
