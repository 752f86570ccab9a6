import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useProfileQuery } from '@/hooks/useProfile';
import { useLogBounds, useReports } from '@/hooks/useReports';
import type { Profile } from '@/lib/api/generated';
import type { LogBounds } from '@/lib/domain/reportScope';

import { ComplaintAdvice } from './ComplaintAdvice';
import { DeliveryCard } from './DeliveryCard';
import { FormatCard } from './FormatCard';
import { RangeCard } from './RangeCard';
import { ReportHistory } from './ReportHistory';
import { ReportSheet } from './ReportSheet';
import { SendFooter } from './SendFooter';
import { SendNotices } from './SendNotices';
import { useReportForm } from './useReportForm';
import { useScopeChoices } from './useScopeChoices';

function ReportsForm({ profile, bounds }: { profile: Profile; bounds: LogBounds }) {
  const { t } = useTranslation();
  const { scope, rangeChoice, setFormat, setRangeChoice, setEmployerKey } = useScopeChoices(bounds);
  const [reportId, setReportId] = useState<string>();
  const reports = useReports();
  const form = useReportForm(scope, profile, ({ id }) => setReportId(id));
  return (
    <Screen
      leading="menu"
      title={t('navigation.reports')}
      subtitle={t('reports.subtitle')}
      onRefresh={reports.refetch}
      footer={<SendFooter form={form} />}
    >
      <SendNotices blockers={form.blockers} />
      <FormatCard value={scope.format} onChange={setFormat} />
      <RangeCard choice={rangeChoice} scope={scope} onChange={setRangeChoice} />
      <DeliveryCard form={form} onEmployerChange={setEmployerKey} />
      {scope.format === 'pdf' && <ComplaintAdvice />}
      <ReportHistory query={reports} onOpen={({ id }) => setReportId(id)} />
      <ReportSheet
        report={reports.data?.find(({ id }) => id === reportId)}
        onClose={() => setReportId(undefined)}
      />
    </Screen>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const bounds = useLogBounds();
  if (profile && bounds.data) return <ReportsForm profile={profile} bounds={bounds.data} />;
  return (
    <Screen leading="menu" title={t('navigation.reports')} subtitle={t('reports.subtitle')}>
      <QueryState query={profileQuery}>{() => <QueryState query={bounds} />}</QueryState>
    </Screen>
  );
}
