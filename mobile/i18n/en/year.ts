export const year = {};
