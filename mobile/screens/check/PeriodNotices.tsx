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

function UnresolvedEntriesBanner({ entries }: Pick<PeriodCheck, 'entries'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const unresolvedEntries = entries.filter(
    (entry) => entry.isOverlapping || entry.syncState === 'conflict',
  );
  const date = unresolvedEntries[0]?.date;
  if (!date) return null;
  return (
    <Banner
      tone="danger"
      icon="layers"
      message={t('check.notice.unresolvedEntries', { count: unresolvedEntries.length })}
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

/** One banner for each condition that makes the period's result provisional. */
export function PeriodNotices({ period, basis, entries, basisQuestion }: PeriodCheck) {
  const { t } = useTranslation();
  const [openQuestion, setOpenQuestion] = useState<BasisQuestion | null>(null);
  return (
    <>
      <UnresolvedEntriesBanner entries={entries} />
      {basisQuestion && (
        <Banner
          icon="calendar"
          message={t('check.notice.basis')}
          action={{
            label: t('check.notice.chooseBasis'),
            onPress: () => setOpenQuestion(basisQuestion),
          }}
        />
      )}
      <StageBanner period={period} basis={basis} />
      <BasisQuestionSheet question={openQuestion} onClose={() => setOpenQuestion(null)} />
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
