import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import type { PeriodCheck } from '@/hooks/useHoursCheck';
import { useToday } from '@/hooks/useToday';
import { sumMissingHours } from '@/lib/domain/comparison';
import { type BasisQuestion, getPeriodStage, type PeriodComparison } from '@/lib/domain/hoursCheck';
import { getPeriodRange, getReportDueDate } from '@/lib/domain/periods';
import { openDrawerScreen, openTab } from '@/navigation/navigationRef';

import { BasisQuestionSheet } from './BasisQuestionSheet';

function DoubtfulEntriesBanner({ entries }: Pick<PeriodCheck, 'entries'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const doubtful = entries.filter((entry) => entry.isOverlapping || entry.syncState === 'conflict');
  const date = doubtful[0]?.date;
  if (!date) return null;
  return (
    <Banner
      tone="danger"
      icon="layers"
      message={t('check.notice.doubtfulEntries', { count: doubtful.length })}
      action={{
        label: t('check.notice.fixEntries', { date: formatDate(date) }),
        onPress: () => openTab({ screen: 'Week', params: { date } }),
      }}
    />
  );
}

function StageBanner({ period, basis }: Pick<PeriodCheck, 'period' | 'basis'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const stage = getPeriodStage(period, basis, useToday());
  if (stage === 'reportDue') return null;
  const endDate = formatDate(getPeriodRange(period, basis).endDate);
  const dueDate = formatDate(getReportDueDate(period));
  return (
    <Banner
      tone="primary"
      icon="clock"
      message={t(`check.notice.${stage}`, { endDate, dueDate })}
    />
  );
}

/** Everything that makes the period's result provisional or doubtful. */
export function PeriodNotices({ period, basis, entries, basisQuestion }: PeriodCheck) {
  const { t } = useTranslation();
  const [askedQuestion, setAskedQuestion] = useState<BasisQuestion | null>(null);
  return (
    <>
      <DoubtfulEntriesBanner entries={entries} />
      {basisQuestion && (
        <Banner
          icon="calendar"
          message={t('check.notice.basis')}
          action={{
            label: t('check.notice.chooseBasis'),
            onPress: () => setAskedQuestion(basisQuestion),
          }}
        />
      )}
      <StageBanner period={period} basis={basis} />
      <BasisQuestionSheet question={askedQuestion} onClose={() => setAskedQuestion(null)} />
    </>
  );
}

export function ActEarlyBanner({ comparisons }: { comparisons: PeriodComparison[] }) {
  const { t } = useTranslation();
  if (sumMissingHours(comparisons.filter((row) => !row.isSettled)) === 0) return null;
  return (
    <Banner
      message={t('check.notice.actEarly')}
      action={{
        label: t('check.notice.findOffice'),
        onPress: () => openDrawerScreen({ screen: 'Offices' }),
      }}
    />
  );
}
