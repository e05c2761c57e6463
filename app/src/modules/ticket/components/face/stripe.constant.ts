export const STRIPE_WIDTH = 72;
/** How long the band takes to move by one stripe. */
export const STRIPE_MS = 1100;
