import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import type { ImportProblem, PlannedDeclaration } from '@/lib/domain/importPlan';
import { usePeriodDates } from '@/screens/check/usePeriodDates';

export const STATUS_TONES = { new: 'success', replaces: 'warning', unchanged: 'neutral' } as const;
const MAX_LISTED_LINE_COUNT = 10;

export function ProblemRow({ problem }: { problem: ImportProblem }) {
  const { t } = useTranslation();
  const { formatHours, formatPeriod } = useFormat();
  const lineCount = problem.lineNumbers.length;
  const unlistedCount = lineCount - MAX_LISTED_LINE_COUNT;
  const lines = problem.lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).join(', ');
  const line = t('declaredImport.lines', {
    count: lineCount,
    lines:
      unlistedCount > 0 ? t('declaredImport.moreLines', { lines, count: unlistedCount }) : lines,
  });

  if (problem.code === 'sum_out_of_range') {
    const cause = t('declaredImport.problem.sum_out_of_range', {
      employer: problem.employer,
      hours: formatHours(problem.hours),
      period: formatPeriod(problem.period),
    });
    return <ListRow icon="alert-circle" tone="danger" title={line} subtitle={cause} />;
  }
  const { value, code } = problem;
  return (
    <ListRow
      icon="alert-circle"
      tone="danger"
      title={value ? t('declaredImport.lineValue', { line, value }) : line}
      subtitle={t(`declaredImport.problem.${code}`)}
    />
  );
}

interface DeclarationRowProps {
  declaration: PlannedDeclaration;
  /** Set when the employer is not in the log and can become an alias of one that is. */
  onAddAlias?: () => void;
}

export function DeclarationRow({ declaration, onAddAlias }: DeclarationRowProps) {
  const { t } = useTranslation();
  const { formatHours, formatPeriod } = useFormat();
  const formatPeriodDates = usePeriodDates();
  const { period, employer, statementEmployer, hours, status, previousHours } = declaration;
  const lineCount = declaration.lineNumbers.length;
  const details = [
    `${capitalizeText(formatPeriod(period))} · ${formatPeriodDates(period)}`,
    lineCount > 1 && t('declaredImport.summedLines', { count: lineCount }),
  ];
  const content = (
    <Column paddingVertical="md" gap="xxs">
      <ListRow
        isCompact
        title={employer}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={
          <>
            <Text variant="heading">{formatHours(hours)}</Text>
            <Pill
              tone={STATUS_TONES[status]}
              label={t(`declaredImport.status.${status}`, {
                hours: formatHours(previousHours ?? 0),
              })}
            />
          </>
        }
      />
      {!!statementEmployer && (
        <Text variant="caption">
          {t('check.employer.statementName', { name: statementEmployer })}
        </Text>
      )}
      {onAddAlias && (
        <Text variant="caption" weight="semibold" color="primary">
          {t('declaredImport.unknownEmployer')}
        </Text>
      )}
    </Column>
  );
  return onAddAlias ? <Touchable onPress={onAddAlias}>{content}</Touchable> : content;
}
