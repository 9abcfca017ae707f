import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { AppProviders } from '@/providers/AppProviders';
import { createThemedStyles } from '@/theme/theme';

/** The root error boundary. It replaces the root layout, so it mounts the providers itself. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <CrashMessage onRetry={() => void retry()} />
    </AppProviders>
  );
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
