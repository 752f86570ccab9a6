import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/errorMessages';
import { RuleViolation, type Violation } from '@/lib/domain/RuleViolation';

import { useFormat } from './useFormat';

export function useViolationMessage() {
  const { t } = useTranslation();
  const format = useFormat();

  function describeViolation(violation: Violation): string {
    switch (violation.code) {
      case 'overlap': {
        const { siteName, date, start, end } = violation.entry;
        const times = format.formatTimeRange(start, end);
        return t('log.violation.overlap', { site: siteName, date: format.formatDate(date), times });
      }
      case 'read_only':
        return t(`log.violation.${violation.restriction}`);
      case 'declaration_collision':
        return t('log.violation.declarationCollision', {
          period: format.formatPeriod(violation.period),
        });
      default:
        return t(`errors.${violation.code}`);
    }
  }

  /** For anything that an operation or a request threw. */
  function describeError(error: unknown): string {
    if (error instanceof RuleViolation) return describeViolation(error.violation);
    return getErrorMessage(t, error);
  }

  return { describeViolation, describeError };
}
