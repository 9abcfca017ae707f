import { useMemo } from 'react';

import { useTimetable } from '@/hooks/useTimetable';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

/** The stored filter, without companies that have left the timetable and so have no chip. */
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
