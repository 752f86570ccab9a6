import type { entry as english } from '../en/entry';

export const entry: typeof english = {};
