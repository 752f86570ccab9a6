import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/Chips';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useFormat } from '@/hooks/useFormat';

const PRESET_MINUTES = [0, 15, 30, 60];

interface BreakChipsProps {
  minutes: number;
  onChange: (minutes: number) => void;
  /** Marked and explained, but never selected for the user. */
  usualMinutes?: number | null;
}

export function BreakChips({ minutes, onChange, usualMinutes }: BreakChipsProps) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || !PRESET_MINUTES.includes(minutes);
  const presetOptions = PRESET_MINUTES.map((value) => ({
    value,
    label: String(value),
    icon: value > 0 && value === usualMinutes ? ('star' as const) : undefined,
  }));

  return (
    <>
      <ChoiceChips<number | 'other'>
        label={t('log.breakLabel')}
        options={[...presetOptions, { value: 'other', label: t('log.otherBreak') }]}
        value={isOther ? 'other' : minutes}
        onChange={(value) => {
          setHasChosenOther(value === 'other');
          if (value !== 'other') onChange(value);
        }}
      />
      {isOther && (
        <TextField
          label={t('log.breakMinutes')}
          keypad="integer"
          suffix="min"
          maxLength={3}
          value={minutes === 0 ? '' : String(minutes)}
          onChangeText={(text) => {
            if (!/^\d*$/.test(text)) return;
            setHasChosenOther(true);
            onChange(Number(text));
          }}
        />
      )}
      {!!usualMinutes && minutes === 0 && (
        <Text variant="caption">
          {t('log.usualBreak', { duration: formatMinutes(usualMinutes) })}
        </Text>
      )}
    </>
  );
}
