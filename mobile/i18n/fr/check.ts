import type { check as english } from '../en/check';

export const check: typeof english = {};
