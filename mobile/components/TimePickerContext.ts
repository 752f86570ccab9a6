import { type ComponentType, createContext } from 'react';

import type { TimePickerProps } from '@/lib/services/types';

export const TimePickerContext = createContext<{
  TimePicker: ComponentType<TimePickerProps>;
} | null>(null);
