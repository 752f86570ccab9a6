import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { usePeriodBasis } from '@/hooks/useHoursCheck';
import { useProfileQuery } from '@/hooks/useProfile';
import { useLogBounds, useReports } from '@/hooks/useReports';
import { useToday } from '@/hooks/useToday';
import type { Profile, ReportFormat } from '@/lib/api/generated';
import { getYearRange } from '@/lib/domain/dates';
import { getPresetRange, type LogBounds, resolveScope } from '@/lib/domain/reportScope';
import type { DrawerParamList } from '@/navigation/routes';

import { ComplaintAdvice } from './ComplaintAdvice';
import { DeliveryCard } from './DeliveryCard';
import { FormatCard } from './FormatCard';
import { RangeCard, type RangeChoice } from './RangeCard';
import { ReportHistory } from './ReportHistory';
import { ReportSheet } from './ReportSheet';
import { SendFooter } from './SendFooter';
import { SendNotices } from './SendNotices';
import { useReportForm } from './useReportForm';

function useScopeChoices(bounds: LogBounds) {
  const today = useToday();
  const periodBasis = usePeriodBasis();
  const { params } = useRoute<RouteProp<DrawerParamList, 'Reports'>>();
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  const [format, setFormat] = useState<ReportFormat>('xlsx');
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('thisYear');
  const [employerKey, setEmployerKey] = useState<string>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFormat('xlsx');
    setRangeChoice(getYearRange(params.year));
  }

  const range =
    typeof rangeChoice === 'string'
      ? getPresetRange(rangeChoice, today, format === 'pdf' ? periodBasis : 'calendar', bounds)
      : rangeChoice;
  const scope = resolveScope({ ...range, format, periodBasis, employerKey });
  return { scope, rangeChoice, setFormat, setRangeChoice, setEmployerKey };
}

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
