export const pass = {};
