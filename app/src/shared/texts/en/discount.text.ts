export const discount = {};
