import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { getValidationMessage } from '@/i18n/errorMessages';
import { convertFromKm } from '@/lib/domain/distance';
import type { DistanceValue } from '@/lib/domain/entryForm';
import { LIMITS } from '@/lib/domain/limits';

import type { EntryEditor } from './useEntryEditor';

export function DistanceField({ editor }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatDistance } = useFormat();
  const { distanceUnit } = usePreferences();
  const { field, fieldState } = useController({ control: editor.form.control, name: 'distance' });
  const distance: DistanceValue = field.value;
  const setDistance: (value: DistanceValue) => void = field.onChange;
  const shownKm = editor.preview?.entry?.km ?? editor.shiftInput?.km ?? 0;
  const input =
    distance && 'km' in distance
      ? { text: formatDecimalInput(convertFromKm(distance.km, distanceUnit)), unit: distanceUnit }
      : distance;

  return (
    <>
      <SwitchRow
        isCompact
        label={t('entry.manualDistance')}
        value={input !== null}
        isDisabled={editor.isReadOnly}
        onChange={(isManual) => setDistance(isManual ? { km: shownKm } : null)}
      />
      {input && (
        <TextField
          label={t('entry.distance')}
          keypad="decimal"
          suffix={input.unit}
          maxLength={8}
          value={input.text}
          isReadOnly={editor.isReadOnly}
          hint={t('entry.distanceHint', { distance: formatDistance(LIMITS.entryKm) })}
          error={fieldState.error && getValidationMessage(t, fieldState.error.message)}
          onChangeText={(text) => setDistance({ text, unit: input.unit })}
        />
      )}
    </>
  );
}
