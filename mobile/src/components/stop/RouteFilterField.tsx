import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/common/SearchField';

interface RouteFilterFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Opens the sheet fully on focus, so that the field and the routes stay above the keyboard. */
export function RouteFilterField(props: RouteFilterFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  return (
    <SearchField
      variant="filled"
      icon="filter"
      label={t('transit.stop.filter')}
      onFocus={() => sheet.expand()}
      {...props}
    />
  );
}
