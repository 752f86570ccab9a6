import type { punch as english } from '../en/punch';

export const punch: typeof english = {};
