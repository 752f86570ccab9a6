export const automaticHours = {};
