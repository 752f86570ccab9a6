import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Selectable } from '@/components/Selectable';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentPeriod } from '@/hooks/useHoursCheck';
import { useOpenDifferences } from '@/hooks/useOpenDifferences';
import { capitalizeText } from '@/i18n/formatDates';
import { getYear } from '@/lib/domain/dates';
import { shiftPeriod } from '@/lib/domain/periods';

const MONTHS_PER_YEAR = 12;

function YearStepper({ year, onChange }: { year: number; onChange: (year: number) => void }) {
  const { t } = useTranslation();
  const currentYear = getYear(useCurrentPeriod());
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('check.period.previousYear')}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="figure" align="center" flex={1}>
        {year}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('check.period.nextYear')}
        isDisabled={year >= currentYear}
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}

interface MonthGridProps {
  selectedPeriod: string;
  onSelect: (period: string) => void;
}

export function MonthGrid({ selectedPeriod, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const { formatMonth, formatPeriod } = useFormat();
  const currentPeriod = useCurrentPeriod();
  const flaggedPeriods = new Set(useOpenDifferences().map(({ period }) => period));
  const [year, setYear] = useState(getYear(selectedPeriod));
  const periods = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    shiftPeriod(`${year}-01`, index),
  );
  return (
    <Column gap="sm">
      <YearStepper year={year} onChange={setYear} />
      <Row role="radiogroup" aria-label={String(year)} gap="sm" flexWrap="wrap">
        {periods.map((period) => (
          <Selectable
            key={period}
            role="radio"
            accessibilityLabel={
              flaggedPeriods.has(period)
                ? t('check.period.withDifference', { period: formatPeriod(period) })
                : formatPeriod(period)
            }
            isSelected={period === selectedPeriod}
            isDisabled={period > currentPeriod}
            onPress={() => onSelect(period)}
            style={{ flexGrow: 1, flexBasis: '30%' }}
          >
            <Row gap="xs" justifyContent="center">
              {flaggedPeriods.has(period) && (
                <Icon name="alert-triangle" size={14} color="danger" />
              )}
              <Text
                variant="label"
                color={period === selectedPeriod ? 'primary' : 'text'}
                maxScale={1.3}
              >
                {capitalizeText(formatMonth(period, 'short'))}
              </Text>
            </Row>
          </Selectable>
        ))}
      </Row>
    </Column>
  );
}
