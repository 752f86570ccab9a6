export const declaredImport = {};
