import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import type { LoggedEntry } from '@/lib/domain/records';
import { getEntryHours, sumEntries } from '@/lib/domain/totals';
import { HoursBreakdownCard } from '@/screens/year/HoursBreakdownCard';

const COLLAPSED_ENTRY_COUNT = 5;

function DayRow({ entry }: { entry: LoggedEntry }) {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatTimeRange, formatWeekday } = useFormat();
  const navigation = useNavigation();
  const { date, start, end, siteName } = entry;
  return (
    <ListRow
      title={capitalizeText(`${formatWeekday(date, 'short')} ${formatDate(date, 'short')}`)}
      subtitle={`${formatTimeRange(start, end)} · ${siteName}`}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
      trailing={
        <>
          <Text variant="heading">{formatHours(getEntryHours(entry))}</Text>
          {entry.isOverlapping && <Pill tone="danger" label={t('check.employer.overlap')} />}
          {entry.syncState === 'conflict' && (
            <Pill tone="danger" label={t('check.employer.conflict')} />
          )}
        </>
      }
    />
  );
}

function SectorCard({ entries }: { entries: LoggedEntry[] }) {
  const { t } = useTranslation();
  const rows = [...new Set(entries.map(({ sector }) => sector))]
    .map((sector) => ({
      key: sector,
      label: t(`common.sector.${sector}`),
      value: sumEntries(entries.filter((entry) => entry.sector === sector)).hours,
    }))
    .sort((a, b) => b.value - a.value);
  return <HoursBreakdownCard title={t('check.employer.bySector')} rows={rows} />;
}

/** One employer's entries in a period, and their hours by sector. */
export function EmployerDays({ entries }: { entries: LoggedEntry[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const dayCount = new Set(entries.map(({ date }) => date)).size;
  return (
    <>
      <SectionHeader
        title={t('check.employer.days')}
        trailing={
          <Text variant="caption">{t('check.employer.dayCount', { count: dayCount })}</Text>
        }
      />
      <ListCard>
        {shownEntries.map((entry) => (
          <DayRow key={entry.id} entry={entry} />
        ))}
        {shownEntries.length < entries.length && (
          <Column paddingVertical="xs">
            <Button
              variant="text"
              label={t('check.employer.showAllDays', { count: entries.length })}
              onPress={() => setIsExpanded(true)}
            />
          </Column>
        )}
      </ListCard>
      <SectorCard entries={entries} />
    </>
  );
}
