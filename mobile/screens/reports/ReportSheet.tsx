import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column, Divider } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useFormat } from '@/hooks/useFormat';
import { useShareReport } from '@/hooks/useReports';
import type { Report } from '@/lib/api/generated';

import { STATUS_APPEARANCES } from './reportAppearance';
import { useScopeText } from './useScopeText';

/** Starts with a zero-width space, so that a long address wraps before its domain. */
const BREAKABLE_AT_SIGN = '\u200B@';

function ReportOutcome({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { status, failureCode = 'build_failed', recipient, createdAt } = report;
  const message =
    status === 'failed' ? t(`reports.failure.${failureCode}`) : t(`reports.outcome.${status}Hint`);
  return (
    <>
      <Column aria-live="polite">
        <EmptyState
          isCompact
          {...STATUS_APPEARANCES[status]}
          title={t(`reports.outcome.${status}`)}
          message={message}
        />
      </Column>
      <Divider />
      <ListRow
        isCompact
        icon="mail"
        tone="neutral"
        title={t('reports.outcome.recipient', {
          recipient: recipient.replace('@', BREAKABLE_AT_SIGN),
        })}
        subtitle={t('reports.outcome.requestedAt', {
          time: formatInstant(createdAt, 'mediumWithYear'),
        })}
      />
    </>
  );
}

interface ReportSheetProps {
  /** Undefined closes the sheet. */
  report: Report | undefined;
  onClose: () => void;
}

export function ReportSheet({ report, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const describeScope = useScopeText();
  const share = useShareReport();
  return (
    <Sheet
      isOpen={report !== undefined}
      onClose={onClose}
      title={t(`reports.format.${report?.format ?? 'pdf'}`)}
      subtitle={report && describeScope(report)}
      footer={
        <Column gap="sm" paddingTop="xs">
          {report?.hasFile && (
            <Button
              icon="share-2"
              label={t('reports.outcome.share')}
              isLoading={share.isPending}
              onPress={() => share.mutate(report, { onError: toast.showError })}
            />
          )}
          <Button variant="muted" label={t('common.done')} onPress={onClose} />
        </Column>
      }
    >
      {report && <ReportOutcome report={report} />}
    </Sheet>
  );
}
