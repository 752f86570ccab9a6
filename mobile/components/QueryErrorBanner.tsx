import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface QueryErrorBannerProps {
  query: { data: unknown; error: unknown; refetch: () => unknown };
  /** Names the content that is missing. */
  message: string;
}

/** The error state of an optional section, which renders nothing while it loads. */
export function QueryErrorBanner({ query, message }: QueryErrorBannerProps) {
  const { t } = useTranslation();
  if (query.data !== undefined || !query.error) return null;
  const action = { label: t('common.retry'), onPress: () => query.refetch() };
  return <Banner tone="danger" message={message} action={action} />;
}
