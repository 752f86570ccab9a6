import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

/** Offers a retry when the read behind a shift's hours has failed. */
export function PreviewFailureBanner({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (!query.isError) return null;
  const action = { label: t('common.retry'), onPress: () => query.refetch() };
  return <Banner tone="danger" message={t('punch.previewFailed')} action={action} />;
}
