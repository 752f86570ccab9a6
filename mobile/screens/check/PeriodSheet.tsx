import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { useLoggedHoursByBasis, usePeriodBasis } from '@/hooks/useHoursCheck';

import { BasisOptions } from './BasisOptions';
import { MonthGrid } from './MonthGrid';

interface PeriodSheetProps {
  isOpen: boolean;
  period: string;
  onSelect: (period: string) => void;
  onClose: () => void;
}

function BasisSection({ period, onClose }: Pick<PeriodSheetProps, 'period' | 'onClose'>) {
  const { t } = useTranslation();
  const basis = usePeriodBasis();
  const query = useLoggedHoursByBasis(period);
  return (
    <>
      <SectionHeader isInCard title={t('check.basis.heading')} />
      <QueryState query={query} skeletonRowCount={2}>
        {(hours) => (
          <BasisOptions
            period={period}
            loggedHoursByBasis={hours}
            selected={basis}
            onSaved={onClose}
          />
        )}
      </QueryState>
    </>
  );
}

export function PeriodSheet({ isOpen, period, onSelect, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();

  function selectPeriod(chosenPeriod: string) {
    onClose();
    onSelect(chosenPeriod);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('check.period.title')}>
      <MonthGrid selectedPeriod={period} onSelect={selectPeriod} />
      <BasisSection period={period} onClose={onClose} />
    </Sheet>
  );
}
