import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodBasis } from '@/hooks/useHoursCheck';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfileQuery } from '@/hooks/useProfile';
import { useReports, useServerHoursCheck } from '@/hooks/useReports';
import { capitalizeText } from '@/i18n/formatDates';
import type { Profile } from '@/lib/api/generated';
import { getPeriodRange } from '@/lib/domain/periods';
import { includesEmployer, type ReportScope } from '@/lib/domain/reportScope';
import type { StackScreenProps } from '@/navigation/routes';

import { ComplaintAdvice } from './ComplaintAdvice';
import { ComplaintPreview } from './ComplaintPreview';
import { DeliveryCard } from './DeliveryCard';
import { ReportSheet } from './ReportSheet';
import { SendFooter } from './SendFooter';
import { SendNotices } from './SendNotices';
import { useReportForm } from './useReportForm';

type ScreenProps = StackScreenProps<'SendComplaint'>;

function ComplaintForm({ route, navigation, profile }: ScreenProps & { profile: Profile }) {
  const { t } = useTranslation();
  const { formatDateRange, formatPeriod } = useFormat();
  const [employerKey, setEmployerKey] = useState(route.params.employerKey);
  const [reportId, setReportId] = useState<string>();
  const isOnline = useIsOnline();
  const { period } = route.params;
  const periodBasis = usePeriodBasis();
  const range = getPeriodRange(period, periodBasis);
  const scope: ReportScope = { ...range, format: 'pdf', periodBasis, employerKey };
  const hoursCheck = useServerHoursCheck(period, periodBasis);
  const form = useReportForm(scope, profile, ({ id }) => setReportId(id));
  const report = useReports().data?.find(({ id }) => id === reportId);
  useDiscardGuard(form.isDirty);

  function closeReport() {
    setReportId(undefined);
    if (report?.status !== 'failed') navigation.goBack();
  }

  return (
    <Screen
      title={t('reports.format.pdf')}
      subtitle={`${capitalizeText(formatPeriod(period))} · ${formatDateRange(range.startDate, range.endDate)}`}
      footer={<SendFooter form={form} />}
    >
      <SendNotices blockers={form.blockers} />
      {(isOnline || hoursCheck.data) && (
        <QueryState query={hoursCheck}>
          {({ employers }) => (
            <ComplaintPreview
              comparisons={employers.filter((row) => includesEmployer(scope, row.employerKey))}
            />
          )}
        </QueryState>
      )}
      <DeliveryCard form={form} onEmployerChange={setEmployerKey} />
      <ComplaintAdvice />
      <ReportSheet report={report} onClose={closeReport} />
    </Screen>
  );
}

export function SendComplaintScreen(props: ScreenProps) {
  const { t } = useTranslation();
  const query = useProfileQuery();
  if (query.data) return <ComplaintForm {...props} profile={query.data} />;
  return (
    <Screen title={t('reports.format.pdf')}>
      <QueryState query={query} />
    </Screen>
  );
}
