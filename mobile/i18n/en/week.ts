export const week = {};
