import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/SelectField';
import { useReportEmployers } from '@/hooks/useReports';
import type { ReportScope } from '@/lib/domain/reportScope';

// No employer has an empty key.
const ALL_EMPLOYERS = '';

interface EmployerFieldProps {
  scope: ReportScope;
  onChange: (employerKey: string | undefined) => void;
}

/** The choice outlives a change of dates, so that a PDF never gains employers unasked. */
export function EmployerField({ scope, onChange }: EmployerFieldProps) {
  const { t } = useTranslation();
  const employers = useReportEmployers(scope);
  const isLimited = scope.employerKey !== undefined;
  if (!employers || (employers.length < 2 && !isLimited)) return null;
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
