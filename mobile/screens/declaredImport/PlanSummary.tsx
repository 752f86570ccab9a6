import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { StatTile } from '@/components/Figure';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import type { ImportPlan } from '@/lib/domain/importPlan';
import { sumBy } from '@/lib/domain/totals';

import { STATUS_TONES } from './ImportRows';

const STATUSES = ['new', 'replaces', 'unchanged'] as const;

export function PlanSummary({ plan: { declarations, problems } }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (problems.length === 0 && declarations.every((row) => row.status === 'unchanged')) {
    return <Banner tone="success" icon="check" message={t('declaredImport.nothingToImport')} />;
  }
  return (
    <>
      <Card>
        <TileRow>
          {STATUSES.map((status) => (
            <StatTile
              key={status}
              tone={STATUS_TONES[status]}
              label={t(`declaredImport.count.${status}`)}
              value={formatNumber(declarations.filter((row) => row.status === status).length)}
            />
          ))}
        </TileRow>
      </Card>
      {problems.length > 0 && (
        <Banner
          tone="danger"
          message={t('declaredImport.problemWarning', {
            count: sumBy(problems, (problem) => problem.lineNumbers.length),
          })}
        />
      )}
    </>
  );
}
