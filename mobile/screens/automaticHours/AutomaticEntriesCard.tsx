import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useAutomaticHoursMode, useAutomaticHoursReview } from '@/hooks/useAutomaticHours';
import { getQuestionId } from '@/lib/domain/geofence/questions';
import type { Question } from '@/lib/domain/geofence/state';

import { LocationBanner } from './LocationBanner';
import { PromptCard } from './PromptCard';
import { QuestionCard } from './QuestionCard';
import { QuestionSheet } from './QuestionSheet';
import { ReviewCard } from './ReviewCard';

const MAX_QUESTION_COUNT = 3;

/** What automatic hours need from the user. Renders nothing when there is nothing to review. */
export function AutomaticEntriesCard() {
  const { t } = useTranslation();
  const mode = useAutomaticHoursMode();
  const review = useAutomaticHoursReview();
  const [openQuestion, setOpenQuestion] = useState<Question | null>(null);
  if (!review) return null;
  const { prompt, questions, reviewedEntries } = review;
  const hiddenQuestionCount = questions.length - MAX_QUESTION_COUNT;

  return (
    <>
      {mode !== 'off' && <LocationBanner />}
      {prompt && <PromptCard prompt={prompt} />}
      {questions.slice(0, MAX_QUESTION_COUNT).map((question) => (
        <QuestionCard
          key={getQuestionId(question)}
          question={question}
          onAccept={() => setOpenQuestion(question)}
        />
      ))}
      {hiddenQuestionCount > 0 && (
        <Text variant="caption" align="center">
          {t('automaticHours.question.more', { count: hiddenQuestionCount })}
        </Text>
      )}
      {reviewedEntries.length > 0 && <ReviewCard reviewedEntries={reviewedEntries} />}
      <QuestionSheet question={openQuestion} onClose={() => setOpenQuestion(null)} />
    </>
  );
}
