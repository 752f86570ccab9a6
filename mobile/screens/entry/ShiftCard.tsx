import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldMessage } from '@/components/FieldMessage';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { TileRow } from '@/components/TileRow';
import { TimeField } from '@/components/TimeField';
import { ValueField } from '@/components/ValueField';
import { useFormat } from '@/hooks/useFormat';
import { shiftDate } from '@/lib/domain/dates';
import { getEntryHours } from '@/lib/domain/totals';

import { BreakChips } from './BreakChips';
import { DistanceField } from './DistanceField';
import { NoteField } from './NoteField';
import { ShiftSummary } from './ShiftSummary';
import { SiteAndDateRow } from './SiteAndDateRow';
import type { EntryEditor } from './useEntryEditor';

function BreakField({ editor: { form, values, isReadOnly } }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <ValueField
        isFigure
        label={t('entry.break')}
        value={formatMinutes(values.breakMin)}
        isReadOnly={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title={t('entry.break')}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <BreakChips
          minutes={values.breakMin}
          onChange={(minutes) => form.setValue('breakMin', minutes)}
        />
      </Sheet>
    </>
  );
}

function OvertimeField({ editor }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const hours = editor.values.manualOvertimeHours;
  const entry = editor.preview?.entry;
  const setHours = (value: number | null) => editor.form.setValue('manualOvertimeHours', value);
  return (
    <>
      <SwitchRow
        isCompact
        label={t('entry.manualOvertime')}
        value={hours !== null}
        isDisabled={editor.isReadOnly}
        onChange={(isManual) => setHours(isManual ? (entry?.overtimeHours ?? 0) : null)}
      />
      {hours !== null && (
        <Stepper
          label={t('common.overtime')}
          value={hours}
          min={0}
          max={entry ? getEntryHours(entry) : hours}
          step={0.25}
          formatValue={formatHours}
          isDisabled={editor.isReadOnly}
          onChange={setHours}
        />
      )}
      {hours !== null && !!entry && !editor.isReadOnly && hours < getEntryHours(entry) && (
        <Button
          variant="text"
          label={t('entry.allOvertime')}
          onPress={() => setHours(getEntryHours(entry))}
        />
      )}
    </>
  );
}

export function ShiftCard({ editor }: { editor: EntryEditor }) {
  const { form, values, isReadOnly, isChanged, preview } = editor;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnlyViewed = isReadOnly && !isChanged;
  return (
    <Card>
      <SiteAndDateRow editor={editor} />
      <TileRow>
        <TimeField
          label={t('log.start')}
          value={values.start}
          isReadOnly={isReadOnly}
          onChange={(time) => form.setValue('start', time)}
        />
        <TimeField
          label={t('log.end')}
          value={values.end}
          isReadOnly={isReadOnly}
          onChange={(time) => form.setValue('end', time)}
        />
        <BreakField editor={editor} />
      </TileRow>
      {values.end < values.start && (
        <FieldMessage
          hint={t('entry.endsNextDay', { date: formatDate(shiftDate(values.date, 1), 'long') })}
        />
      )}
      <ShiftSummary preview={preview} />
      {!isOnlyViewed && (
        <Column gap="xs">
          <OvertimeField editor={editor} />
          <DistanceField editor={editor} />
        </Column>
      )}
      <NoteField
        multiline
        control={form.control}
        name="notes"
        label={t('entry.notes')}
        placeholder={t('entry.notesPlaceholder')}
        isReadOnly={isReadOnly}
      />
    </Card>
  );
}
