import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useAutomaticHoursActions } from '@/hooks/useAutomaticHours';
import { useEntryPreview } from '@/hooks/useEntryPreview';
import { useFormat } from '@/hooks/useFormat';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import { capitalizeText } from '@/i18n/formatDates';
import { getQuestionId, suggestAnswer } from '@/lib/domain/geofence/questions';
import type { Question } from '@/lib/domain/geofence/state';
import { getEntryHours } from '@/lib/domain/totals';
import { ShiftFields } from '@/screens/punch/ShiftFields';
import { useShiftDraft } from '@/screens/punch/useShiftDraft';

interface QuestionSheetProps {
  /** Null closes the sheet. */
  question: Question | null;
  onClose: () => void;
}

/** Empty if there are several sites, so that the user has to choose. */
function suggestSiteId({ siteIds: [siteId = '', ...otherSiteIds] }: Question): string {
  return otherSiteIds.length === 0 ? siteId : '';
}

export function QuestionSheet({ question, onClose }: QuestionSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatDate, formatHours } = useFormat();
  const { describeError } = useViolationMessage();
  const { answerQuestion } = useAutomaticHoursActions();
  const { shift, setShift, requestClose } = useShiftDraft(
    question && { ...suggestAnswer(question), siteId: suggestSiteId(question) },
    onClose,
  );
  const input = question && shift?.siteId ? { ...shift, id: getQuestionId(question) } : null;
  const previewQuery = useEntryPreview(input);
  const preview = previewQuery.data ?? undefined;
  const hours = input && preview?.entry ? getEntryHours(preview.entry) : 0;
  const hoursText = formatHours(hours);

  async function saveAnswer() {
    if (!question || !shift) return;
    await answerQuestion({ ...shift, questionId: getQuestionId(question) });
    onClose();
    toast.showSuccess(t('punch.saved', { hours: hoursText }));
  }

  return (
    <Sheet
      isOpen={question !== null}
      onClose={requestClose}
      title={t('automaticHours.question.sheetTitle')}
      subtitle={shift ? capitalizeText(formatDate(shift.date, 'long')) : undefined}
      footer={
        <Button
          label={hours > 0 ? t('punch.saveHours', { hours: hoursText }) : t('common.save')}
          isDisabled={hours === 0}
          onPress={() => saveAnswer().catch((error) => toast.showError(describeError(error)))}
        />
      }
    >
      <QueryErrorBanner query={previewQuery} message={t('punch.previewFailed')} />
      {question && !(question.isArrivalKnown && question.isDepartureKnown) && (
        <Banner icon="clock" message={t('automaticHours.question.guessedTimes')} />
      )}
      {shift && (
        <ShiftFields shift={shift} onChange={setShift} preview={preview} usualBreakMinutes={null} />
      )}
    </Sheet>
  );
}
