import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';
import { PillButton } from './PillButton';

interface ConfirmDeletionSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isDeleting?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a deletion that cannot be undone. `children` follow the message. */
export function ConfirmDeletionSheet({
  title,
  message,
  confirmLabel,
  isDeleting,
  onConfirm,
  onClose,
  children,
}: ConfirmDeletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ModalSheet title={title} onClose={onClose}>
      <AppText color={colors.secondaryText}>{message}</AppText>
      {children}
      <PillButton
        icon="trash"
        label={confirmLabel}
        isLoading={isDeleting}
        onPress={onConfirm}
        style={{ backgroundColor: colors.danger }}
      />
      <PillButton variant="tonal" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
