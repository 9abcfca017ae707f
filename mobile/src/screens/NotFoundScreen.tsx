import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { BandLayout } from '@/components/layout/BandLayout';
import { useTabNavigation } from '@/navigation/useTabNavigation';

/** Shown for an unknown link, and by a detail screen whose id or parameters are invalid. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { openRoutesTab } = useTabNavigation();
  return (
    <BandLayout title={t('common.appName')} hasBackButton>
      <ScrollView>
        <EmptyState
          icon="help"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.notFound.action'), onPress: openRoutesTab }}
        />
      </ScrollView>
    </BandLayout>
  );
}
