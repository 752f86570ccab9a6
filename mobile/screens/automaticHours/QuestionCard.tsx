import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';
import { SuggestionCard } from '@/components/SuggestionCard';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAutomaticHoursActions } from '@/hooks/useAutomaticHours';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import { getQuestionId, suggestAnswer } from '@/lib/domain/geofence/questions';
import type { Question } from '@/lib/domain/geofence/state';

import { useSiteNames } from './useSiteNames';

export function QuestionCard({ question, onAccept }: { question: Question; onAccept: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { formatDate, formatTime, formatTimeRange, formatWeekday } = useFormat();
  const getSiteNames = useSiteNames();
  const { dismissQuestion } = useAutomaticHoursActions();
  const { date, start, end } = suggestAnswer(question);

  function describeKnownTimes({ isArrivalKnown, isDepartureKnown }: Question): string | null {
    if (isArrivalKnown && isDepartureKnown) return formatTimeRange(start, end);
    if (isArrivalKnown) return t('automaticHours.question.from', { time: formatTime(start) });
    return isDepartureKnown ? t('automaticHours.question.until', { time: formatTime(end) }) : null;
  }

  async function confirmDismissal() {
    const isConfirmed = await confirm({
      title: t('automaticHours.question.dismissTitle'),
      message: t('automaticHours.question.dismissMessage'),
      confirmLabel: t('automaticHours.question.dismissConfirm'),
      icon: 'slash',
      isDestructive: true,
    });
    if (isConfirmed) dismissQuestion(getQuestionId(question)).catch(toast.showError);
  }

  const details = [
    capitalizeText(formatWeekday(date)),
    describeKnownTimes(question),
    getSiteNames(question.siteIds),
  ];
  return (
    <SuggestionCard
      icon="help-circle"
      tone="warning"
      title={t('automaticHours.question.title', { date: formatDate(date) })}
      message={details.filter(Boolean).join(' · ')}
      acceptLabel={t('automaticHours.question.accept')}
      declineLabel={t('automaticHours.question.decline')}
      onAccept={onAccept}
      onDecline={confirmDismissal}
    >
      <Text variant="note" color="mutedText">
        {t(`automaticHours.question.reason.${question.reason}`)}
      </Text>
    </SuggestionCard>
  );
}
