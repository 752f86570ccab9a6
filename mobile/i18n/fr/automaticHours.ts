import type { automaticHours as english } from '../en/automaticHours';

export const automaticHours: typeof english = {};
