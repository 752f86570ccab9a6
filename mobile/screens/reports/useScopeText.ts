import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useEmployers } from '@/hooks/useSites';
import type { Report } from '@/lib/api/generated';

/** Returns a function that gives a report's dates, and its employer if it is limited to one. */
export function useScopeText(): (report: Report) => string {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const employers = useEmployers().data ?? [];
  return ({ startDate, endDate, employerKey }) => {
    const dates = formatDateRange(startDate, endDate, 'shortWithYear');
    if (!employerKey) return dates;
    const name = employers.find((other) => other.employerKey === employerKey)?.employer;
    return `${dates} · ${name ?? t('reports.employer.one')}`;
  };
}
