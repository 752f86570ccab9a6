import { useState } from 'react';

import { useColors, useIsDarkTheme } from '@/components/useColors';
import { fontFamily, fontSize, radius, space } from '@/constants/tokens';
import { TimeDialog } from '@/lib/services/TimeDialog';
import type { TimePickerProps } from '@/lib/services/types';

export function TimePicker({ title, value, onConfirm, onCancel }: TimePickerProps) {
  const [time, setTime] = useState(value);
  const colors = useColors();
  const isDark = useIsDarkTheme();
  // The input's value is empty while the time is incomplete.
  const confirmTime = () => onConfirm(time || value);
  return (
    <TimeDialog title={title} onConfirm={confirmTime} onCancel={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        onKeyUp={(event) => event.key === 'Enter' && confirmTime()}
        style={{
          margin: space.md,
          padding: space.lg,
          border: 'none',
          borderRadius: radius.field,
          font: `${fontSize.brand}px ${fontFamily.bold}`,
          color: colors.text,
          background: colors.mutedSurface,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </TimeDialog>
  );
}
