import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/errorMessages';
import { getFailureCode } from '@/lib/api/ApiError';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = getFailureCode(error) === 'offline';
  return (
    <Card role="alert">
      <EmptyState
        isCompact
        icon={isOffline ? 'wifi-off' : 'alert-triangle'}
        tone={isOffline ? 'warning' : 'danger'}
        title={t('common.loadFailed')}
        message={getErrorMessage(t, error)}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
      />
    </Card>
  );
}
