import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useUnreadOfferCount } from '@/hooks/useOffers';
import { openTab } from '@/navigation/navigationRef';

import { useSearchSummary } from './useSearchSummary';

export function UnreadOffersRow() {
  const { t } = useTranslation();
  const count = useUnreadOfferCount();
  const summary = useSearchSummary();
  return (
    <ListRow
      icon="briefcase"
      tone="success"
      title={t('jobs.unread', { count })}
      subtitle={summary}
      onPress={() => openTab({ screen: 'Jobs' })}
    />
  );
}
