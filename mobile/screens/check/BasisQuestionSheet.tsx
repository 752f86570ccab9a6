import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { BasisQuestion } from '@/lib/domain/hoursCheck';

import { BasisOptions } from './BasisOptions';

interface BasisQuestionSheetProps {
  /** Null closes the sheet. */
  question: BasisQuestion | null;
  onClose: () => void;
}

export function BasisQuestionSheet({ question, onClose }: BasisQuestionSheetProps) {
  const { t } = useTranslation();
  const { formatHours, formatPeriod } = useFormat();
  return (
    <Sheet isOpen={question !== null} onClose={onClose} title={t('check.basis.question')}>
      {question && (
        <>
          <Text color="mutedText">
            {t('check.basis.explanation', {
              employer: question.employer,
              hours: formatHours(question.declaredHours),
              period: formatPeriod(question.period),
            })}
          </Text>
          <BasisOptions
            period={question.period}
            loggedHoursByBasis={question.loggedHoursByBasis}
            selected={null}
            onSaved={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
