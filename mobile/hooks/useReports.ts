import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useLocale } from '@/i18n/useLocale';
import type { PeriodBasis, Report } from '@/lib/api/generated';
import { listReportBlockers } from '@/lib/db/reportBlockerRepository';
import { cachedReports, getLogBounds, listReportEmployers } from '@/lib/db/reportRepository';
import type { ReportScope } from '@/lib/domain/reportScope';
import {
  fetchHoursCheck,
  refreshReports,
  type ReportInput,
  sendReport,
  shareReport,
} from '@/lib/reports/reports';
import { syncCursor } from '@/lib/sync/syncState';

import { useAccount } from './useAccount';
import { useCachedQuery } from './useCachedQuery';
import { useLocalQuery } from './useLocalQuery';
import { useRuntime } from './useRuntime';
import { useClockValue } from './useToday';

// Most reports are sent within seconds. One that waits for the mail server can take 20 minutes.
const FAST_POLL_COUNT = 15;
const FAST_POLL_INTERVAL_MS = 1_000;
const SLOW_POLL_INTERVAL_MS = 15_000;

/** Polls the server while the screen is shown and a report is queued. */
export function useReports() {
  const account = useAccount();
  const isFocused = useIsFocused();
  const query = useCachedQuery('reports', cachedReports.get, refreshReports);
  const queuedId = query.data?.find(({ status }) => status === 'queued')?.id;
  useQuery({
    queryKey: ['reportPoll', queuedId],
    queryFn: () => refreshReports(account).then(() => null),
    enabled: isFocused && queuedId !== undefined,
    refetchInterval: ({ state }) =>
      state.dataUpdateCount + state.errorUpdateCount < FAST_POLL_COUNT
        ? FAST_POLL_INTERVAL_MS
        : SLOW_POLL_INTERVAL_MS,
    retry: false,
    gcTime: 0,
  });
  return query;
}

export function useLogBounds() {
  return useLocalQuery(['logBounds'], getLogBounds);
}

export function useReportEmployers(scope: ReportScope) {
  return useLocalQuery(['reportEmployers', scope], (db) => listReportEmployers(db, scope), {
    keepsPreviousData: true,
  });
}

export function useReportBlockers(scope: ReportScope) {
  const { clock } = useAccount().services;
  // An open punch becomes a blocker with time alone.
  const hour = useClockValue((now) => now.toISOString().slice(0, 13));
  const query = useLocalQuery(
    ['reportBlockers', scope, hour],
    (db) => listReportBlockers(db, scope, clock.getTime()),
    { keepsPreviousData: true },
  );
  return query.data ?? [];
}

/** The server's comparison. It loads again after a synced change and on reconnection. */
export function useServerHoursCheck(period: string, periodBasis: PeriodBasis) {
  const account = useAccount();
  const isConnected = useStore(useRuntime().connectivity, (state) => state.isConnected);
  const { data: cursor, isPending } = useLocalQuery(['syncCursor'], syncCursor.get);
  return useQuery({
    queryKey: ['serverHoursCheck', period, periodBasis, cursor, isConnected],
    queryFn: () => fetchHoursCheck(account, period, periodBasis),
    enabled: !isPending,
    placeholderData: keepPreviousData,
    retry: false,
    gcTime: 0,
  });
}

export function useSendReport() {
  const account = useAccount();
  const locale = useLocale();
  return useMutation({
    mutationFn: (input: Omit<ReportInput, 'locale'>) => sendReport(account, { ...input, locale }),
  });
}

export function useShareReport() {
  const account = useAccount();
  return useMutation({ mutationFn: (report: Report) => shareReport(account, report) });
}
