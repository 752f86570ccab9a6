import type { declaredImport as english } from '../en/declaredImport';

export const declaredImport: typeof english = {};
