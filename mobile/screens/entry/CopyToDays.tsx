import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { OptionRow } from '@/components/OptionRow';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useCopyDays } from '@/hooks/useEntryEditing';
import { useFormat } from '@/hooks/useFormat';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import { capitalizeText } from '@/i18n/formatDates';
import type { Violation } from '@/lib/domain/RuleViolation';
import type { EntryInput } from '@/lib/operations/buildEntry';

interface DayListProps {
  source: EntryInput;
  selectedDates: string[];
  onToggle: (date: string) => void;
}

function DayList({ source, selectedDates, onToggle }: DayListProps) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormat();
  const { describeViolation } = useViolationMessage();
  const query = useCopyDays(source);

  function describeCopyViolation(violation: Violation): string {
    if (violation.code !== 'overlap') return describeViolation(violation);
    const { siteName, start, end } = violation.entry;
    return t('entry.copy.overlap', { site: siteName, times: formatTimeRange(start, end) });
  }

  return (
    <QueryState query={query}>
      {(days) => (
        <DividedList>
          {days.map(({ date, violation }) => {
            const label = capitalizeText(formatDate(date, 'long'));
            return violation ? (
              <ListRow
                key={date}
                title={label}
                subtitle={describeCopyViolation(violation)}
                trailing={<Icon name="slash" size={22} color="control" />}
              />
            ) : (
              <OptionRow
                key={date}
                role="checkbox"
                label={label}
                isSelected={selectedDates.includes(date)}
                onPress={() => onToggle(date)}
              />
            );
          })}
        </DividedList>
      )}
    </QueryState>
  );
}

interface CopyToDaysProps {
  source: EntryInput;
  /** The source has changes that are saved with the copies. */
  isUnsaved: boolean;
  isDisabled: boolean;
  onCopy: (dates: string[]) => void;
}

export function CopyToDays({ source, isUnsaved, isDisabled, onCopy }: CopyToDaysProps) {
  const { t } = useTranslation();
  const [selectedDates, setSelectedDates] = useState<string[] | null>(null);
  const dates = selectedDates ?? [];
  const count = dates.length;
  const actionLabel = t(isUnsaved ? 'entry.copy.saveAction' : 'entry.copy.action', { count });

  function toggleDate(date: string) {
    const otherDates = dates.filter((other) => other !== date);
    setSelectedDates(dates.includes(date) ? otherDates : [...dates, date].sort());
  }

  function copyToDates() {
    setSelectedDates(null);
    onCopy(dates);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="copy"
        label={t('entry.copy.title')}
        isDisabled={isDisabled}
        onPress={() => setSelectedDates([])}
      />
      <Sheet
        isOpen={selectedDates !== null}
        onClose={() => setSelectedDates(null)}
        title={t('entry.copy.title')}
        subtitle={t('entry.copy.subtitle')}
        footer={
          <Button
            label={count === 0 ? t('entry.copy.chooseDays') : actionLabel}
            isDisabled={count === 0}
            onPress={copyToDates}
          />
        }
      >
        <DayList source={source} selectedDates={dates} onToggle={toggleDate} />
      </Sheet>
    </>
  );
}
