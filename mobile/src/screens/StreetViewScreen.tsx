import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BandLayout } from '@/components/layout/BandLayout';
import { StreetViewContent } from '@/components/places/streetView/StreetViewContent';
import { getPlaceName } from '@/core/places/types';
import { useLanguage } from '@/hooks/useLanguage';
import { usePlace } from '@/hooks/usePlace';
import { useLinkParams } from '@/navigation/useLinkParams';

import { NotFoundScreen } from './NotFoundScreen';

export function StreetViewScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const state = usePlace(useLinkParams().placeId);

  if (state.place === null) {
    return <NotFoundScreen />;
  }
  return (
    <BandLayout
      title={state.place ? getPlaceName(state.place)[language] : t('places.streetView.title')}
      hasBackButton
    >
      <StreetViewContent {...state} />
    </BandLayout>
  );
}
