import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/common/ModalSheet';
import { PillButton } from '@/components/common/PillButton';
import { stopReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { clearRiderData } from '@/stores/riderData';
import { showToast } from '@/stores/toastStore';
import { useColors } from '@/theme/theme';

export function ClearDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const colors = useColors();

  function clearData(): void {
    void stopReminder(services);
    clearRiderData();
    queryClient.removeQueries({ type: 'inactive' });
    onClose();
    showToast({ message: t('settings.clearData.done') });
  }

  return (
    <ModalSheet title={t('settings.clearData.question')} onClose={onClose}>
      <AppText color={colors.secondaryText}>{t('settings.clearData.message')}</AppText>
      <PillButton
        icon="trash"
        label={t('settings.clearData.confirm')}
        onPress={clearData}
        style={{ backgroundColor: colors.danger }}
      />
      <PillButton variant="tonal" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
