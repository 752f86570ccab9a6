import type { week as english } from '../en/week';

export const week: typeof english = {};
