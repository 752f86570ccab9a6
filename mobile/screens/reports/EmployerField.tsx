import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { SelectField } from '@/components/SelectField';
import { useReportEmployers } from '@/hooks/useReports';
import type { ReportScope } from '@/lib/domain/reportScope';

// No employer has an empty key.
const ALL_EMPLOYERS = '';

interface EmployerFieldProps {
  scope: ReportScope;
  onChange: (employerKey: string | undefined) => void;
}

/** The selection persists when the dates change, so that no employer is added implicitly. */
export function EmployerField({ scope, onChange }: EmployerFieldProps) {
  const { t } = useTranslation();
  const query = useReportEmployers(scope);
  const employers = query.data;
  const isLimited = scope.employerKey !== undefined;
  if (!employers)
    return <QueryErrorBanner query={query} message={t('reports.employer.loadFailed')} />;
  if (employers.length < 2 && !isLimited) return null;
  return (
    <SelectField
      label={t('reports.employer.label')}
      placeholder={t('reports.employer.absent')}
      hint={t(isLimited ? 'reports.employer.oneHint' : 'reports.employer.allHint')}
      options={[
        { value: ALL_EMPLOYERS, label: t('reports.employer.all') },
        ...employers.map(({ employer, employerKey }) => ({ value: employerKey, label: employer })),
      ]}
      value={scope.employerKey ?? ALL_EMPLOYERS}
      onChange={(employerKey) => onChange(employerKey || undefined)}
    />
  );
}
