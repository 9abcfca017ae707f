import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import type { RequestFailure } from '@/query/failure';

interface FailureProps {
  failure: RequestFailure;
  onRetry?: () => void;
}

/** A failed request, beside content that is still usable. */
export function FailureNotice({
  failure,
  onRetry,
  style,
}: FailureProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      severity={failure === 'unreachable' ? 'warning' : 'error'}
      icon={failure === 'unreachable' ? 'cloud-offline' : undefined}
      message={t(`places.failure.${failure}`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}

/** A failed request that leaves nothing to show. */
export function FailureState({ failure, onRetry }: Required<FailureProps>): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = failure === 'unreachable';
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline' : 'alert'}
      title={t(`places.failure.${failure}`)}
      message={isUnreachable ? t('places.failure.offlineMessage') : undefined}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
