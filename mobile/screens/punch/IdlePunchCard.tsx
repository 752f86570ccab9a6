import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { shiftDate } from '@/lib/domain/dates';
import type { EntryRecord } from '@/lib/domain/records';
import { sumEntries } from '@/lib/domain/totals';

interface IdlePunchCardProps {
  lastDayEntries: EntryRecord[];
  onPunchIn: () => void;
}

export function IdlePunchCard({ lastDayEntries, onPunchIn }: IdlePunchCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormat();
  const today = useToday();

  function describeLastDay(): string {
    const date = lastDayEntries[0]?.date;
    if (!date) return t('punch.firstPunch');
    const dayNames = { [today]: t('common.today'), [shiftDate(today, -1)]: t('common.yesterday') };
    const siteNames = [...new Set(lastDayEntries.map(({ siteName }) => siteName))];
    return t('punch.lastDay', {
      day: dayNames[date] ?? formatDate(date),
      hours: formatHours(sumEntries(lastDayEntries).hours),
      site: siteNames[0],
      count: siteNames.length,
    });
  }

  return (
    <Card>
      <ListRow
        isCompact
        icon="clock"
        title={t('punch.notPunchedIn')}
        subtitle={describeLastDay()}
      />
      <Button
        variant="success"
        size="punch"
        icon="play"
        label={t('punch.punchIn')}
        onPress={onPunchIn}
      />
    </Card>
  );
}
