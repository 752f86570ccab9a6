import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';
import type { useReports } from '@/hooks/useReports';
import type { Report } from '@/lib/api/generated';

import { FORMAT_ICONS, STATUS_APPEARANCES } from './reportAppearance';
import { useScopeText } from './useScopeText';

const PAGE_SIZE = 10;

function ReportRow({ report, onPress }: { report: Report; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const describeScope = useScopeText();
  const { format, status, failureCode, createdAt } = report;
  const details = [
    describeScope(report),
    failureCode
      ? t(`reports.failure.${failureCode}`)
      : t('reports.outcome.requestedAt', { time: formatInstant(createdAt, 'short') }),
  ];
  return (
    <ListRow
      icon={FORMAT_ICONS[format]}
      title={t(`reports.format.${format}`)}
      subtitle={details.join('\n')}
      trailing={<Pill {...STATUS_APPEARANCES[status]} label={t(`reports.status.${status}`)} />}
      onPress={onPress}
    />
  );
}

interface ReportHistoryProps {
  query: ReturnType<typeof useReports>;
  onOpen: (report: Report) => void;
}

export function ReportHistory({ query, onOpen }: ReportHistoryProps) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const emptyState = (
    <Card>
      <EmptyState
        isCompact
        icon="inbox"
        tone="neutral"
        title={t('reports.history.emptyTitle')}
        message={t('reports.history.emptyMessage')}
      />
    </Card>
  );
  return (
    <>
      <SectionHeader title={t('reports.history.title')} />
      <QueryState query={query} skeletonRowCount={2} empty={emptyState}>
        {(reports) => (
          <ListCard>
            {reports.slice(0, shownCount).map((report) => (
              <ReportRow key={report.id} report={report} onPress={() => onOpen(report)} />
            ))}
            {reports.length > shownCount && (
              <Button
                variant="text"
                label={t('reports.history.showOlder')}
                onPress={() => setShownCount(shownCount + PAGE_SIZE)}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
