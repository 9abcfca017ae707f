import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';

/** A small "to" and the destination, for use inside a title's text. */
export function DestinationText({ destination }: { destination: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="secondary">{t('transit.to')} </AppText>
      {destination}
    </>
  );
}
