import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';

export function ComplaintAdvice() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="edit-3"
        title={t('reports.complaint.formTitle')}
        subtitle={t('reports.complaint.formMessage')}
      />
      <ListRow
        icon="clock"
        tone="warning"
        title={t('reports.complaint.deadlineTitle')}
        subtitle={t('reports.complaint.deadlineMessage')}
      />
    </ListCard>
  );
}
