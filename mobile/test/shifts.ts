import type { Shift } from '@/lib/domain/shift';

export function createShift(start: string, end: string, fields: Partial<Shift> = {}): Shift {
  return { date: '2026-06-17', start, end, breakMin: 0, ...fields };
}

/** Formats a minute of the day as HH:mm. */
export function formatMinute(minute: number): string {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}
