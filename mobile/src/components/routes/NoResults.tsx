import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { SearchMode } from '@/core/search/searchTimetable';

import { clearCompanyFilter } from './useCompanyFilter';

interface NoResultsProps {
  mode: SearchMode;
  searchText: string;
  isFiltered: boolean;
  onSearchByName: () => void;
}

export function NoResults({
  mode,
  searchText,
  isFiltered,
  onSearchByName,
}: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const showAllAction = {
    label: t('transit.routes.showAllCompanies'),
    onPress: clearCompanyFilter,
  };
  const searchByNameAction = { label: t('transit.routes.searchByName'), onPress: onSearchByName };
  return (
    <EmptyState
      icon="search"
      title={t('transit.routes.noResults', { searchText })}
      message={t(
        isFiltered ? 'transit.routes.filteredOut' : `transit.routes.noResultsHints.${mode}`,
      )}
      action={isFiltered ? showAllAction : mode === 'stopName' ? undefined : searchByNameAction}
    />
  );
}
