import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { getEntryHours } from '@/lib/domain/totals';

import type { EntryEditor } from './useEntryEditor';

export function OvertimeField({ editor }: { editor: EntryEditor }) {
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
