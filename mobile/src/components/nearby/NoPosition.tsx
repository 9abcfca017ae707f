import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { SkeletonRows } from '@/components/common/SkeletonRows';
import { openSystemSettings } from '@/navigation/openExternal';
import { useTabNavigation } from '@/navigation/useTabNavigation';
import { usePermission } from '@/query/permissions';

interface NoPositionProps {
  reason: 'locating' | 'undetermined' | 'denied' | 'unavailable' | 'outsideHongKong';
}

/** Why Nearby has no stops to list. */
export function NoPosition({ reason }: NoPositionProps): ReactNode {
  const { t } = useTranslation();
  const { openRoutesTab } = useTabNavigation();
  const permission = usePermission('location');
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: openSystemSettings,
  };

  switch (reason) {
    case 'locating':
      return <SkeletonRows rowCount={6} />;
    case 'undetermined':
      return (
        <EmptyState
          icon="locate"
          title={t('transit.nearby.undetermined')}
          action={{ label: t('transit.nearby.allow'), onPress: () => void permission.request() }}
        />
      );
    case 'denied':
    case 'unavailable':
      return (
        <EmptyState
          icon="location"
          title={t(`transit.nearby.${reason}`)}
          message={t(`transit.nearby.${reason}Hint`)}
          action={settingsAction}
        />
      );
    case 'outsideHongKong':
      return (
        <EmptyState
          icon="airplane"
          title={t('transit.nearby.outside')}
          message={t('transit.nearby.outsideHint')}
          action={{ label: t('transit.nearby.searchRoutes'), onPress: openRoutesTab }}
        />
      );
  }
}
