import type { year as english } from '../en/year';

export const year: typeof english = {};
