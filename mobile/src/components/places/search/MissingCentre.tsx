import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { openSystemSettings } from '@/navigation/openExternal';
import { metrics } from '@/theme/metrics';

interface MissingCentreProps {
  /** The rows that match a typed keyword. They replace the prompt. */
  matchList: ReactNode;
  onChooseCentre: () => void;
}

/** Shown when the location is denied or unavailable, and no centre was ever searched. */
export function MissingCentre({ matchList, onChooseCentre }: MissingCentreProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {matchList || (
        <>
          <EmptyState
            icon="location"
            title={t('places.centre.missingTitle')}
            message={t('places.centre.missingMessage')}
            action={{ label: t('places.centre.choose'), onPress: onChooseCentre }}
          />
          <PillButton
            variant="text"
            label={t('common.openSettings')}
            onPress={openSystemSettings}
            style={styles.secondaryAction}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: metrics.margin },
  secondaryAction: { alignSelf: 'center', marginTop: -22 },
});
