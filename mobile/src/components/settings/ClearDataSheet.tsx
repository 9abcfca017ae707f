import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDeletionSheet } from '@/components/common/ConfirmDeletionSheet';
import { stopReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { clearRiderData } from '@/stores/riderData';
import { showToast } from '@/stores/toastStore';

export function ClearDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();

  function clearData(): void {
    void stopReminder(services);
    clearRiderData();
    queryClient.removeQueries({ type: 'inactive' });
    onClose();
    showToast({ message: t('settings.clearData.done') });
  }

  return (
    <ConfirmDeletionSheet
      title={t('settings.clearData.question')}
      message={t('settings.clearData.message')}
      confirmLabel={t('settings.clearData.confirm')}
      onConfirm={clearData}
      onClose={onClose}
    />
  );
}
