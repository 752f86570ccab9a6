export const AUTOMATIC_HOURS_MODES = ['off', 'remind', 'punch'] as const;

export type AutomaticHoursMode = (typeof AUTOMATIC_HOURS_MODES)[number];
