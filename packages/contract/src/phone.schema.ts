/** The name of a phone that gave none. */
export const UNNAMED_PHONE = 'Phone';
