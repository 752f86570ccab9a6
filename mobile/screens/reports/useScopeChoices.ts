import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { usePeriodBasis } from '@/hooks/useHoursCheck';
import { useToday } from '@/hooks/useToday';
import type { ReportFormat } from '@/lib/api/generated';
import { getYearRange } from '@/lib/domain/dates';
import { getPresetRange, type LogBounds, resolveScope } from '@/lib/domain/reportScope';
import type { DrawerParamList } from '@/navigation/routes';

import type { RangeChoice } from './RangeCard';

/** The selected format, range and employer. The route's `year` selects that year's workbook. */
export function useScopeChoices(bounds: LogBounds) {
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
